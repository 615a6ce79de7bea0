import { formatMoney } from '@facility/domain/money';
import { countsClasses } from '@facility/domain/settlement/payRule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useLineFacts,
  useRemoveAdjustment,
  useStatement,
  type Statement,
  type StatementLine,
} from '../../../api/statements';
import {
  Button,
  confirm,
  Empty,
  ListPage,
  Missing,
  Page,
  Panel,
  Segmented,
  Text,
  toast,
  toastError,
} from '../../../components';
import { usableData } from '../../../components/states';
import { formatMonth, words } from '../../../locales';
import { useNav, type ScreenProps } from '../../../navigation';
import { useIsOperator, useMonthParam } from '../months';
import { FactRow, keyOfFact } from './FactRow';
import { LeftOutPage, type Frame } from './LeftOutScreen';
import { LineSummary } from './LineSummary';
import { useStatementCaption } from './useStatementCaption';

interface LineProps<Line = StatementLine> {
  statement: Statement;
  line: Line;
  frame: Frame;
}

function FactsPage({ statement, line, frame }: LineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListPage
      {...frame}
      query={useLineFacts(statement, line.id)}
      keyOf={keyOfFact}
      renderItem={(fact) => <FactRow fact={fact} line={line} />}
      empty={{ icon: 'list', title: t('settlement.line.nothing') }}
    />
  );
}

/** The line of a rule that counts classes: those that it counts, or those that it passes over. */
function ClassLinePage({ statement, line, frame }: LineProps): ReactNode {
  const { t } = useTranslation();
  const [leftOut, setLeftOut] = useState(false);
  const top = (
    <>
      {frame.top}
      <Segmented
        label={t('settlement.line.show')}
        options={[
          { value: false, label: t('settlement.line.counted') },
          { value: true, label: t('settlement.leftOut.title') },
        ]}
        value={leftOut}
        onChange={setLeftOut}
      />
    </>
  );
  return leftOut ? (
    <LeftOutPage of={statement} lineId={line.id} frame={{ ...frame, top }} />
  ) : (
    <FactsPage statement={statement} line={line} frame={{ ...frame, top }} />
  );
}

function AdjustmentPage(props: LineProps<Extract<StatementLine, { type: 'adjustment' }>>): ReactNode {
  const { statement, line, frame } = props;
  const { id, amount, saleId, backPay, correctsMonth } = line.adjustment;
  const { t } = useTranslation();
  const nav = useNav();
  const isOperator = useIsOperator();
  const remove = useRemoveAdjustment(statement);

  async function askToRemove(): Promise<void> {
    const confirmed = await confirm({
      title: t('settlement.adjustment.remove'),
      message: t('settlement.adjustment.removeQuestion', { amount: formatMoney(amount, statement.currency) }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (!confirmed) return;
    await remove.mutateAsync(id);
    toast(t('settlement.adjustment.removed'));
    nav.back();
  }

  return (
    <Page title={frame.title} subtitle={frame.subtitle}>
      {frame.top}
      {isOperator && !!saleId && (
        <Button
          icon="receipt"
          label={t('settlement.adjustment.openSale')}
          onPress={() => nav.go('SaleDetail', { paymentId: saleId })}
        />
      )}
      {!!correctsMonth && (
        <Button
          icon="settlement"
          label={t('backPay.openCorrected', { month: formatMonth(correctsMonth) })}
          onPress={() => nav.go('Statement', { month: correctsMonth, instructorId: statement.instructorId })}
        />
      )}
      {isOperator && backPay && <Text color="muted">{t('backPay.undo')}</Text>}
      {isOperator && statement.state === 'draft' && !backPay && (
        <Button
          kind="danger"
          icon="delete"
          label={t('settlement.adjustment.remove')}
          busy={remove.isPending}
          onPress={() => askToRemove().catch(toastError)}
        />
      )}
    </Page>
  );
}

export function LineScreen({ month, instructorId, lineId }: ScreenProps<'StatementLine'>): ReactNode {
  const { t } = useTranslation();
  const key = { month: useMonthParam(month), instructorId };
  const query = useStatement(key);
  const subtitle = useStatementCaption(key);
  const statement = usableData(query);
  const line = statement?.lines.find(({ id }) => id === lineId);
  if (!statement || !line) {
    return (
      <Page title={t('settlement.line.title')}>
        {statement ? <Empty icon="list" title={t('settlement.line.gone')} /> : <Missing query={query} />}
      </Page>
    );
  }
  const frame = {
    title: words.pay.lineWords(line, statement).title,
    subtitle,
    top: (
      <Panel padded>
        <LineSummary line={line} statement={statement} />
      </Panel>
    ),
  };
  if (line.type === 'adjustment') return <AdjustmentPage {...{ statement, line, frame }} />;
  const Body = line.type === 'rule' && countsClasses(line.rule.kind) ? ClassLinePage : FactsPage;
  return <Body {...{ statement, line, frame }} />;
}

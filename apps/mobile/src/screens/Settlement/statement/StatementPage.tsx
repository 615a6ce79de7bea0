import { type Month } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatement, type Statement } from '../../../api/statements';
import { Columns, Loaded, Page, Panel, Pill, SummaryCard } from '../../../components';
import { usableData } from '../../../components/states';
import { formatCount, formatMonth, joinFacts } from '../../../locales';
import { useNav } from '../../../navigation';
import { ExportButton } from '../export/ExportButton';
import { useRunningMonth } from '../months';
import { Figures, monthTitle, PinnedTotal, statePill } from '../parts';
import { BehindSection } from './BehindSection';
import { CorrectionsSection } from './CorrectionsSection';
import { HistorySection, useChangeFromLastMonth } from './HistorySection';
import { LinesSection } from './LinesSection';
import { PayoutSection } from './PayoutSection';

function Headline({ statement, beside }: { statement: Statement; beside?: boolean }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const running = useRunningMonth();
  const change = useChangeFromLastMonth(statement);
  const { month, instructorId, currency, heldClasses, assistedClasses, netSales, state } = statement;
  const total = { label: t('settlement.statement.total'), value: formatMoney(statement.total, currency) };
  const figures = [
    { label: t('settlement.statement.classesHeld'), value: formatCount(heldClasses) },
    ...(assistedClasses
      ? [{ label: t('settlement.statement.classesAssisted'), value: formatCount(assistedClasses) }]
      : []),
    {
      label: t('settlement.statement.netSales'),
      value: formatMoney(netSales, currency),
      onPress: () => nav.go('NetSales', { month, instructorId }),
    },
  ];
  return beside ? (
    <Panel padded>
      <Figures figures={[total, ...figures]} />
    </Panel>
  ) : (
    <SummaryCard
      title={monthTitle(month, running)}
      aside={<Pill {...statePill(state)} />}
      figures={[total]}
      note={change}
    >
      <Figures onCard figures={figures} />
    </SummaryCard>
  );
}

function StatementFooter({ statement, beside }: { statement: Statement; beside?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { month, currency, payable, state } = statement;
  const label = t(`settlement.statement.${month === useRunningMonth() ? 'payableSoFar' : 'payable'}`);
  return (
    <PinnedTotal label={label} amount={payable} currency={currency}>
      {state === 'locked' && (
        <ExportButton month={month} payee={statement} kind={beside ? 'secondary' : 'main'} />
      )}
    </PinnedTotal>
  );
}

interface StatementPageProps {
  month: Month;
  instructorId: string;
  onMonth: (month: Month) => void;
  /** The instructor's name unless given. */
  title?: string;
  toolbar?: ReactNode;
  /** Beside the month's page, which has the summary card and the main button. */
  beside?: boolean;
}

export function StatementPage(props: StatementPageProps): ReactNode {
  const { month, instructorId, onMonth, title, toolbar, beside } = props;
  const { t } = useTranslation();
  const query = useStatement({ month, instructorId });
  const statement = usableData(query);

  function body(loaded: Statement): ReactNode {
    const pay = (
      <>
        <Headline statement={loaded} beside={beside} />
        <LinesSection statement={loaded} />
        {loaded.state === 'locked' && <CorrectionsSection statement={loaded} />}
      </>
    );
    const rest = (
      <>
        <PayoutSection statement={loaded} />
        <BehindSection statement={loaded} />
        <HistorySection statement={loaded} onMonth={onMonth} />
      </>
    );
    return beside ? (
      <>
        {pay}
        {rest}
      </>
    ) : (
      <Columns left={pay} right={rest} />
    );
  }

  return (
    <Page
      wide={!beside}
      title={title ?? statement?.instructorName ?? t('settlement.statement.title')}
      subtitle={
        beside ? joinFacts([formatMonth(month), statement && statePill(statement.state).label]) : undefined
      }
      help={beside ? undefined : t('settlement.statement.help')}
      toolbar={toolbar}
      footer={statement && <StatementFooter statement={statement} beside={beside} />}
    >
      <Loaded query={query}>{body}</Loaded>
    </Page>
  );
}

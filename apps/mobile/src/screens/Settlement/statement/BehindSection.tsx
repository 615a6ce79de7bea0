import { addMonths } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statement } from '../../../api/statements';
import { Panel, PanelRow, Section } from '../../../components';
import { formatCount, formatMonth, words } from '../../../locales';
import { useNav } from '../../../navigation';
import { useFacility } from '../../../session';
import { useIsOperator } from '../months';

export function BehindSection({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isOperator = useIsOperator();
  const { month, instructorId, state, leftOutClasses, withholding } = statement;
  const key = { month, instructorId };
  const firstOpen = addMonths(useFacility().lockedThrough ?? month, 1);
  return (
    <Section title={t('settlement.statement.behind')}>
      <Panel>
        <PanelRow
          icon="class"
          label={t('settlement.leftOut.row')}
          detail={t('settlement.leftOut.detail')}
          value={formatCount(leftOutClasses)}
          onPress={() => nav.go('LeftOut', key)}
        />
        <PanelRow
          icon="history"
          label={t('settlement.changes.title')}
          detail={t('settlement.changes.detail')}
          onPress={() => nav.go('StatementChanges', key)}
        />
        <PanelRow
          icon="percent"
          label={t('settlement.statement.payRules')}
          detail={words.payRules.withholdingSentence(withholding)}
          onPress={() => nav.go('InstructorPay', key)}
        />
        {isOperator && state === 'locked' && (
          <PanelRow
            icon="edit"
            label={t('settlement.adjustment.correct')}
            detail={t('settlement.adjustment.correctDetail', { month: formatMonth(firstOpen) })}
            onPress={() => nav.go('Adjustment', { instructorId, month: firstOpen, corrects: month })}
          />
        )}
      </Panel>
    </Section>
  );
}

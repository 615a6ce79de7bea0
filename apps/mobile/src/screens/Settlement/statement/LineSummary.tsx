import { formatMoney } from '@facility/domain/money';
import type { ThresholdProgress } from '@facility/domain/settlement/lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statement, StatementLine } from '../../../api/statements';
import { Icon, Inline, Money, Progress, Stack, Text } from '../../../components';
import { formatCount, words } from '../../../locales';
import { space } from '../../../theme';
import { useRunningMonth } from '../months';

function Threshold({
  progress,
  statement,
  ofTeam,
}: {
  progress: ThresholdProgress;
  ofTeam: boolean;
  statement: Statement;
}): ReactNode {
  const { t } = useTranslation();
  const { measure, current, threshold, toGo } = progress;
  const ended = statement.month < useRunningMonth();
  const money = (amount: number): string => formatMoney(amount, statement.currency);
  const words = t(
    `settlement.threshold.${measure === 'netSales' && ofTeam ? 'teamSales' : measure}.${toGo === 0 ? 'passed' : ended ? 'missed' : 'toGo'}`,
    measure === 'classes'
      ? { current: t('settlement.classes', { count: current }), toGo, threshold: formatCount(threshold) }
      : { current: money(current), toGo: money(toGo), threshold: money(threshold) },
  );
  return (
    <Stack gap="xs" style={{ marginTop: space.sm }}>
      <Progress label={words} value={current} max={threshold + 1} tone={toGo === 0 ? 'success' : 'accent'} />
      <Text variant="small" color={toGo === 0 ? 'success' : 'accent'}>
        {words}
      </Text>
    </Stack>
  );
}

interface LineSummaryProps {
  line: StatementLine;
  statement: Statement;
  opens?: boolean;
}

/** A line's amount, its working, its rule, and how far it is from each threshold. */
export function LineSummary({ line, statement, opens }: LineSummaryProps): ReactNode {
  const { title, working, basis } = words.pay.lineWords(line, statement);
  return (
    <Stack gap="none" style={{ gap: 2 }}>
      <Inline>
        <Text variant="subheading" style={{ flex: 1 }}>
          {title}
        </Text>
        <Money
          amount={line.amount}
          currency={statement.currency}
          {...(line.amount === 0 && { color: 'muted' })}
        />
        {opens && <Icon name="chevronRight" size={16} />}
      </Inline>
      <Text>{working}</Text>
      <Text variant="small" color="muted">
        {basis}
      </Text>
      {line.type === 'rule' &&
        line.thresholds.map((progress, index) => (
          <Threshold key={index} progress={progress} statement={statement} ofTeam={!!line.rule.salesOf} />
        ))}
    </Stack>
  );
}

// What the month's page and the statement's have in common.
import { addMonths, type Month } from '@facility/domain/calendar';
import { formatMoney, type Currency } from '@facility/domain/money';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonthOverview } from '../../api/settlement';
import { Icon, Inline, Money, Stack, Tappable, Text, type PillProps } from '../../components';
import { formatDay, formatMonth, words } from '../../locales';
import { size, space } from '../../theme';

export const statePill = (state: MonthOverview['state']): PillProps =>
  state === 'locked'
    ? { label: t('settlement.locked'), tone: 'success', icon: 'lock' }
    : { label: t('settlement.draft'), tone: 'accent' };

export const paidPill = (paidOn: string | null): PillProps =>
  paidOn
    ? { label: t('settlement.paid.paid'), tone: 'success', icon: 'check' }
    : { label: t('settlement.paid.unpaid'), tone: 'warning' };

export const monthTitle = (month: Month, running: Month): string =>
  month === running ? t('settlement.soFar', { month: formatMonth(month) }) : formatMonth(month);

export const lockSentence = (lock: NonNullable<MonthOverview['lock']>): string =>
  t('settlement.lockedBy', { day: formatDay(lock.day), name: words.pay.author(lock.byName) });

/** The change from the month before, which is a whole month even when this one is still running. */
export function changeSentence(change: number, month: Month, running: Month, currency: Currency): string {
  const direction = change === 0 ? 'same' : change > 0 ? 'more' : 'less';
  return t(`settlement.change.${direction}${month === running ? 'Whole' : ''}`, {
    amount: formatMoney(Math.abs(change), currency),
    month: formatMonth(addMonths(month, -1)),
  });
}

export interface Figure {
  label: string;
  value: string;
  onPress?: () => void;
}

/** Figures side by side, on the summary card or in a panel. */
export function Figures({ figures, onCard }: { figures: Figure[]; onCard?: boolean }): ReactNode {
  return (
    <Inline gap="lg" top wrap style={onCard && styles.onCard}>
      {figures.map(({ label, value, onPress }) => {
        const Box = onPress ? Tappable : View;
        return (
          <Box key={label} style={styles.figure} {...(onPress && { onPress })}>
            <Inline gap="xs">
              <Text variant="small" color={onCard ? 'onFill' : 'muted'}>
                {label}
              </Text>
              {onPress && <Icon name="chevronRight" size={12} color={onCard ? 'onFill' : 'muted'} />}
            </Inline>
            <Text variant="heading" color={onCard ? 'onFill' : 'text'}>
              {value}
            </Text>
          </Box>
        );
      })}
    </Inline>
  );
}

interface PinnedTotalProps {
  label: string;
  amount: number;
  currency: Currency;
  /** A button, at the right. */
  children?: ReactNode;
}

export function PinnedTotal({ label, amount, currency, children }: PinnedTotalProps): ReactNode {
  return (
    <Inline wrap role="group" aria-label={label}>
      <Stack gap="none" style={styles.total}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Money amount={amount} currency={currency} variant="heading" />
      </Stack>
      {children && <View style={styles.action}>{children}</View>}
    </Inline>
  );
}

const styles = StyleSheet.create({
  onCard: { paddingTop: space.md, borderTopWidth: 1, borderColor: 'rgba(255, 255, 255, 0.25)' },
  figure: { flexGrow: 1, minWidth: '28%', minHeight: size.touch },
  // Beside the total the button keeps its size. Wrapped under it, the button fills its line.
  total: { flexGrow: 1000 },
  action: { flexGrow: 1 },
});

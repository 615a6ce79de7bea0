import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackPayPreview, type BackPayMonth } from '../../../api/payRules';
import { Banner, Fact, Inline, Loaded, Money, Rule, Section, Stack, Text, Toggle } from '../../../components';
import { formatDay, formatMonth, words } from '../../../locales';
import { useFacility } from '../../../session';
import type { PreviewProps } from './useEditing';

function MonthOwed({ month, amount, working, corrections }: BackPayMonth): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  return (
    <Stack gap="xs">
      <Inline spread wrap>
        <Text variant="subheading">{formatMonth(month)}</Text>
        <Money signed variant="body" amount={amount} currency={currency} />
      </Inline>
      <Text variant="small" color="muted">
        {amount === 0 ? t('backPay.same') : words.pay.backPayWorking(working, { month, currency })}
      </Text>
      {corrections.map((made) => {
        const facts = {
          amount: formatMoney(made.amount, currency),
          name: words.pay.author(made.authorName),
          day: formatDay(made.day),
        };
        return made.backPay ? (
          <Text key={made.id} variant="small" color="muted">
            {t('backPay.earlier', facts)}
          </Text>
        ) : (
          <Banner
            key={made.id}
            tone="warning"
            message={t('backPay.byHand', { ...facts, reason: made.reason })}
          />
        );
      })}
    </Stack>
  );
}

/** What an edit that reaches locked months would post, and the switch that asks for it. */
export function BackPayPreview({ edit, editing, clearRefusal }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  return (
    <Section title={t('backPay.title')}>
      <Loaded query={useBackPayPreview(editing.terms, edit)}>
        {({ months, total, postedIn }) => (
          <Stack role="group" aria-label={t('backPay.title')}>
            {months.map((month) => (
              <MonthOwed key={month.month} {...month} />
            ))}
            <Stack gap="none">
              <Rule />
              <Fact
                strong
                label={t('backPay.total')}
                value={<Money signed variant="heading" amount={total} currency={currency} />}
              />
              <Toggle
                label={t('backPay.ask')}
                detail={t('backPay.askDetail', { month: postedIn ? formatMonth(postedIn) : '' })}
                value={editing.backPay}
                onChange={(isAsked) => {
                  editing.onBackPay(isAsked);
                  clearRefusal();
                }}
              />
            </Stack>
          </Stack>
        )}
      </Loaded>
    </Section>
  );
}

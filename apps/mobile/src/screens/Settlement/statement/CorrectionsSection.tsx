import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCorrections, type Statement } from '../../../api/statements';
import { Loaded, Money, Row, Section, Text } from '../../../components';
import { formatDay, formatMonth, words } from '../../../locales';
import { useNav } from '../../../navigation';

/** The adjustments, on later statements, that name this locked one. */
export function CorrectionsSection({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { instructorId, currency } = statement;
  const query = useCorrections(statement);
  if (query.isPending || query.data?.items.length === 0) return null;
  return (
    <Section title={t('backPay.corrections')}>
      <Text variant="small" color="muted">
        {t('backPay.correctionsHint')}
      </Text>
      <Loaded quiet query={query}>
        {({ items }) =>
          items.map(({ id, month, amount, reason, backPay, authorName, day }) => (
            <Row
              key={id}
              title={backPay ? t('backPay.title') : reason}
              facts={[
                t('backPay.postedIn', { month: formatMonth(month) }),
                words.pay.author(authorName),
                formatDay(day),
              ]}
              value={<Money signed amount={amount} currency={currency} />}
              onPress={() => nav.go('StatementLine', { month, instructorId, lineId: id })}
            />
          ))
        }
      </Loaded>
    </Section>
  );
}

import { advanceSteps } from '@facility/domain/settlement/advances';
import { payoutSteps } from '@facility/domain/settlement/payout';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statement } from '../../../api/statements';
import { Banner, Button, Inline, Money, Panel, Section, Stack, Text } from '../../../components';
import { formatDay, words } from '../../../locales';
import { size, space } from '../../../theme';
import { useIsOperator } from '../months';
import { PaidDialog } from '../PaidDialog';
import { lockSentence } from '../parts';
import { AddAdvanceButton, RemoveAdvanceButton } from '../payout/advances';

function PaidStatus({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const isOperator = useIsOperator();
  const [marking, setMarking] = useState(false);
  const { month, paidOn } = statement;
  const label = t(paidOn ? 'common.edit' : 'settlement.paid.mark');
  return (
    <>
      <Banner
        tone={paidOn ? 'success' : 'accent'}
        icon={paidOn ? 'checkCircle' : 'money'}
        message={
          paidOn ? t('settlement.paid.paidOn', { day: formatDay(paidOn) }) : t('settlement.paid.notYet')
        }
        action={isOperator && <Button compact kind="quiet" label={label} onPress={() => setMarking(true)} />}
      />
      {marking && <PaidDialog month={month} payees={[statement]} onClose={() => setMarking(false)} />}
    </>
  );
}

export function PayoutSection({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const { currency, lock, toTransfer } = statement;
  const canEdit = useIsOperator() && !lock;
  return (
    <Section title={t('settlement.statement.payout')}>
      <Panel>
        {[...payoutSteps(statement), ...advanceSteps(statement)]
          .map((step) => ({ ...step, ...words.pay.stepWords(step, currency) }))
          .map(({ label, working, amount, isSum, ...step }, index) => (
            <Inline
              key={index}
              role="group"
              aria-label={label}
              style={{ minHeight: size.touch, paddingVertical: space.sm }}
            >
              <Stack gap="none" grow>
                <Text variant={isSum ? 'subheading' : 'body'}>{label}</Text>
                {!!working && (
                  <Text variant="small" color="muted">
                    {working}
                  </Text>
                )}
              </Stack>
              {canEdit && step.code === 'advance' && (
                <RemoveAdvanceButton
                  statement={statement}
                  advance={{ id: step.advance.id, amount: -amount }}
                />
              )}
              <Money amount={amount} currency={currency} variant={isSum ? 'subheading' : 'body'} />
            </Inline>
          ))}
      </Panel>
      {canEdit && <AddAdvanceButton statement={statement} />}
      {lock && toTransfer > 0 && <PaidStatus statement={statement} />}
      {lock && (
        <Text variant="small" color="muted">
          {lockSentence(lock)}
        </Text>
      )}
    </Section>
  );
}

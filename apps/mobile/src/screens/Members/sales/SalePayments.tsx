import { formatMoney, sum } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoWriteOff, useVoidPayment, type Sale, type SalePayment } from '../../../api/sales';
import {
  Button,
  confirm,
  Inline,
  Money,
  Panel,
  PanelRow,
  Section,
  toast,
  toastError,
} from '../../../components';
import { formatDay, joinFacts, membershipPill, nameOf } from '../../../locales';
import { useManages } from '../../../session';
import { CorrectPaymentDialog, TakePaymentDialog, VoidDialog, WriteOffDialog } from './saleDialogs';

function PaymentLine({ sale, payment }: { sale: Sale; payment: SalePayment }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'correct' | 'void'>();
  const close = (): void => setOpen(undefined);
  const { id, status, amount, method, paidOn, locked, refundedAmount } = payment;
  const voiding = useVoidPayment(id);
  const manages = useManages();
  const isPaid = status === 'paid';
  return (
    <>
      <PanelRow
        icon={locked ? 'lock' : method === 'card' ? 'card' : 'money'}
        label={formatDay(paidOn)}
        detail={joinFacts([
          nameOf('paymentMethod', method),
          !isPaid && formatMoney(amount, sale.currency),
          locked && t('members.sale.locked'),
          refundedAmount > 0 &&
            t('sales.payment.refunded', { amount: formatMoney(refundedAmount, sale.currency) }),
        ])}
        value={isPaid ? <Money amount={amount} currency={sale.currency} /> : membershipPill('voided').label}
        onPress={manages && isPaid && !locked ? () => setOpen('correct') : undefined}
      />
      {open === 'correct' && (
        <CorrectPaymentDialog
          payment={payment}
          onVoid={id === sale.id ? undefined : () => setOpen('void')}
          onClose={close}
        />
      )}
      {open === 'void' && <VoidDialog what="sales.payment" voiding={voiding} onClose={close} />}
    </>
  );
}

function WriteOffLine({ sale, writeOff }: { sale: Sale; writeOff: Sale['writeOffs'][number] }): ReactNode {
  const { t } = useTranslation();
  const manages = useManages();
  const undoing = useUndoWriteOff(sale.id);
  const { id, amount, day, reason } = writeOff;

  async function undo(): Promise<void> {
    const title = t('sales.writeOff.undo');
    const message = t('sales.writeOff.undoMessage', { amount: formatMoney(amount, sale.currency) });
    if (await confirm({ title, message, confirmLabel: title })) {
      await undoing.mutateAsync(id).then(() => toast(t('sales.writeOff.undone')), toastError);
    }
  }

  return (
    <PanelRow
      icon="close"
      label={t('sales.writeOff.label')}
      detail={joinFacts([formatDay(day), reason])}
      value={<Money amount={amount} currency={sale.currency} />}
      onPress={manages && sale.status === 'paid' ? undo : undefined}
    />
  );
}

/** Nothing for a sale that one payment met, which its summary tells whole. */
export function SalePayments({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'take' | 'writeOff'>();
  const manages = useManages();
  const { id, payments, writeOffs, owed, currency } = sale;
  if (payments.length === 1 && sale.amount === sale.price) return null;
  const balance = { saleId: id, owed, onClose: () => setOpen(undefined) };
  const cleared = sale.writtenOff - sum(writeOffs.map(({ amount }) => amount));
  return (
    <Section title={t('sales.payments')}>
      <Panel>
        {payments.map((payment) => (
          <PaymentLine key={payment.id} sale={sale} payment={payment} />
        ))}
        {writeOffs.map((writeOff) => (
          <WriteOffLine key={writeOff.id} sale={sale} writeOff={writeOff} />
        ))}
        {cleared > 0 && sale.status === 'paid' && (
          <PanelRow
            icon="close"
            label={t('sales.writeOff.cleared')}
            value={<Money amount={cleared} currency={currency} />}
          />
        )}
      </Panel>
      {owed > 0 && (
        <Inline>
          <Button grow kind="main" label={t('sales.payment.take')} onPress={() => setOpen('take')} />
          {manages && <Button grow label={t('sales.writeOff.action')} onPress={() => setOpen('writeOff')} />}
        </Inline>
      )}
      {open === 'take' && <TakePaymentDialog {...balance} />}
      {open === 'writeOff' && <WriteOffDialog {...balance} />}
    </Section>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBankAccount,
  useSetBankAccount,
  type BankAccount,
  type BankAccountInput,
} from '../../../api/payout';
import { Button, confirm, PanelRow, Text, toastError } from '../../../components';
import { FormDialog, TextField, useForm } from '../../../forms';
import { joinFacts } from '../../../locales';

interface Payee {
  instructorId: string;
  instructorName: string;
}

interface BankAccountDialogProps {
  payee: Payee;
  account: BankAccount;
  onClose: () => void;
}

export function BankAccountDialog({ payee, account, onClose }: BankAccountDialogProps): ReactNode {
  const { t } = useTranslation();
  const name = payee.instructorName;
  const save = useSetBankAccount(payee.instructorId);
  const form = useForm<BankAccountInput>({
    defaults: { bank: account?.bank ?? '', number: account?.number ?? '', holder: account?.holder ?? name },
    onSubmit: (values) => save.mutateAsync(values),
    onSaved: onClose,
  });

  async function askToRemove(): Promise<void> {
    const confirmed = await confirm({
      title: t('payout.account.remove'),
      message: t('payout.account.removeQuestion', { name }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) save.mutate(null, { onSuccess: onClose, onError: toastError });
  }

  return (
    <FormDialog
      title={t('payout.account.title')}
      form={form}
      onClose={onClose}
      footer={
        account && (
          <Button
            kind="danger"
            label={t('payout.account.remove')}
            disabled={save.isPending}
            onPress={askToRemove}
          />
        )
      }
    >
      <Text color="muted">{t('payout.account.about', { name })}</Text>
      <TextField form={form} name="bank" label={t('payout.account.bank')} autoFocus={!account} />
      <TextField form={form} name="number" label={t('payout.account.number')} />
      <TextField form={form} name="holder" label={t('payout.account.holder')} submits />
    </FormDialog>
  );
}

export function BankAccountRow({ payee }: { payee: Payee }): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useBankAccount(payee.instructorId);
  const [open, setOpen] = useState(false);
  const account = data?.account;
  const detail = account ? joinFacts([account.bank, account.number]) : t('payout.account.none');
  return (
    <>
      <PanelRow
        icon="card"
        label={t('payout.account.title')}
        detail={data ? detail : error?.message}
        disabled={!data}
        onPress={() => setOpen(true)}
      />
      {open && data && (
        <BankAccountDialog payee={payee} account={data.account} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

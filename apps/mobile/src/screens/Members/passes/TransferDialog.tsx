import { formatMoney } from '@facility/domain/money';
import { figuresOf } from '@facility/domain/passes/value';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberName } from '../../../api/members';
import { useRefundQuote, useTransferPass, type DeskPass } from '../../../api/passes';
import { Banner, Fact, Panel, toast } from '../../../components';
import { Field, FormDialog, PickerButton, useField, useForm } from '../../../forms';
import { formatDay } from '../../../locales';
import { MemberPicker } from '../MemberPicker';
import { useRenewalNotice } from './renewals';
import { cancelledBookings, UnusedFact } from './Working';

export function TransferDialog({ pass, onClose }: { pass: DeskPass; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const renewalMoves = useRenewalNotice(pass);
  const transfer = useTransferPass(pass.id);
  const quote = useRefundQuote(pass.id).data;
  const [picking, setPicking] = useState(false);
  const [recipient, setRecipient] = useState<MemberName>();
  const form = useForm<{ memberId: string }>({
    defaults: { memberId: null },
    onSubmit: ({ memberId }) => transfer.mutateAsync({ memberId, quoted: quote && figuresOf(quote) }),
    onSaved() {
      toast(t('members.transfer.done', { name: recipient?.name ?? '' }));
      onClose();
    },
  });
  const { error, change } = useField<string, { memberId: string }>(
    { form, name: 'memberId' },
    (memberId) => !memberId && t('forms.chooseOne'),
  );
  const [title, label] = [t('members.transfer.title'), t('members.transfer.to')];
  return (
    <FormDialog title={title} submitLabel={title} form={form} onClose={onClose}>
      <Field label={label} error={error}>
        <PickerButton
          label={label}
          text={recipient?.name}
          invalid={!!error}
          onPress={() => setPicking(true)}
        />
      </Field>
      {quote && (
        <>
          <Panel>
            <UnusedFact quote={quote} />
            <Fact label={t('members.pass.endsOn')} value={formatDay(pass.endsOn)} />
            <Fact
              label={t('members.working.remaining')}
              value={formatMoney(quote.remainingValue, pass.currency)}
            />
          </Panel>
          <Banner
            message={[t('members.transfer.note'), cancelledBookings(quote), renewalMoves]
              .filter(Boolean)
              .join(' ')}
          />
        </>
      )}
      {picking && (
        <MemberPicker
          title={label}
          chosenId={recipient?.id}
          exceptIds={[pass.memberId]}
          onClose={() => setPicking(false)}
          onPick={(member) => {
            setRecipient(member);
            change(member.id);
            setPicking(false);
          }}
        />
      )}
    </FormDialog>
  );
}

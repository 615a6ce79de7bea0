import { afterThawing } from '@facility/domain/passes/freeze';
import { refundableOf } from '@facility/domain/passes/value';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndFreeze, type DeskPass } from '../../../api/passes';
import { Banner, Button, confirm, Inline, Stack, toast, toastError } from '../../../components';
import { formatDay, formatDayRange } from '../../../locales';
import { useNav } from '../../../navigation';
import { useManages } from '../../../session';
import type { IconName } from '../../../theme';
import { isUnended, stillToPay } from '../../Memberships/passFacts';
import { TakePaymentDialog } from '../sales/saleDialogs';
import { FreezeDialog } from './FreezeDialog';
import { TransferDialog } from './TransferDialog';

function FreezeNotice({ pass, freeze }: { pass: DeskPass; freeze: DeskPass['freezes'][number] }): ReactNode {
  const { t } = useTranslation();
  const ending = useEndFreeze(pass.id);
  const label = t(freeze.startsOn > pass.today ? 'members.freeze.callOff' : 'members.freeze.end');

  async function end(): Promise<void> {
    const day = formatDay(afterThawing(pass, pass.freezes, freeze, pass.today).endsOn);
    if (
      await confirm({ title: label, message: t('members.freeze.endMessage', { day }), confirmLabel: label })
    ) {
      await ending.mutateAsync(freeze.id).then(() => toast(t('members.freeze.ended')), toastError);
    }
  }

  return (
    <Banner
      icon="freeze"
      message={formatDayRange(freeze.startsOn, freeze.endsOn)}
      action={<Button compact kind="quiet" label={label} busy={ending.isPending} onPress={end} />}
    />
  );
}

/** What the desk can do to a pass as it stands. */
export function PassActions({ pass }: { pass: DeskPass }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const manages = useManages();
  const [open, setOpen] = useState<'freeze' | 'transfer' | 'pay'>();
  const close = (): void => setOpen(undefined);
  const { id: membershipId, name, owed, purchaseId } = pass;
  if (pass.refundPending) return <Banner tone="warning" message={t('members.pass.refundPending')} />;

  const unended = isUnended(pass);
  const refundable = unended || (pass.status === 'refunded' && refundableOf(pass) > 0);
  if (!refundable) return null;
  const button = (
    kind: 'pay' | 'freeze' | 'change' | 'transfer' | 'refund',
    icon: IconName,
    onPress: () => void,
  ) => {
    const action = t(unended ? `members.${kind}.action` : 'members.refund.more');
    const spokenLabel = t('members.pass.actionOn', { action, name });
    return (
      <Stack grow>
        <Button icon={icon} label={action} spokenLabel={spokenLabel} onPress={onPress} />
      </Stack>
    );
  };
  return (
    <Stack gap="sm">
      {owed > 0 && (
        <Banner
          tone="warning"
          icon="money"
          title={stillToPay(pass) || undefined}
          message={t('sales.waits')}
        />
      )}
      {unended &&
        pass.freezes
          .filter((freeze) => freeze.endsOn >= pass.today)
          .map((freeze) => <FreezeNotice key={freeze.id} pass={pass} freeze={freeze} />)}
      {unended && (
        <Inline>
          {owed > 0 && button('pay', 'money', () => setOpen('pay'))}
          {pass.actions.includes('freeze') && button('freeze', 'freeze', () => setOpen('freeze'))}
          {manages &&
            pass.actions.includes('change') &&
            button('change', 'repeat', () => nav.go('ChangePass', { membershipId }))}
        </Inline>
      )}
      {manages && (
        <Inline>
          {pass.actions.includes('transfer') && button('transfer', 'transfer', () => setOpen('transfer'))}
          {button('refund', 'refund', () => nav.go('RefundPass', { membershipId }))}
        </Inline>
      )}
      {open === 'pay' && purchaseId && <TakePaymentDialog saleId={purchaseId} owed={owed} onClose={close} />}
      {open === 'freeze' && <FreezeDialog pass={pass} onClose={close} />}
      {open === 'transfer' && <TransferDialog pass={pass} onClose={close} />}
    </Stack>
  );
}

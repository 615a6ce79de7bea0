import { promotionCutOff } from '@facility/domain/waitlist';
import { useTranslation } from 'react-i18next';
import type { Membership } from '../../api/memberships';
import { useJoinWaitlist } from '../../api/waitlist';
import { confirm, toast } from '../../components';
import { whenOf, type PickedSlot } from './slotEntries';

/** Asks, and then joins a full class's waitlist with the pass. */
export function useAskToJoin(pass: Membership): (slot: PickedSlot) => Promise<void> {
  const { t } = useTranslation();
  const join = useJoinWaitlist();
  return async (slot) => {
    const isLate = Date.now() > promotionCutOff(Date.parse(slot.startsAt), pass.terms.cancelWindowHours);
    const sure = await confirm({
      title: t('waitlist.joinTitle', { name: slot.entry.classType.name }),
      message: `${whenOf(slot, pass.today)}\n\n${t(isLate ? 'waitlist.joinMessageLate' : 'waitlist.joinMessage')}`,
      confirmLabel: t('waitlist.join'),
      cancelLabel: t('booking.bookClass.notNow'),
    });
    if (!sure) return;
    const { position } = await join.mutateAsync({ membershipId: pass.id, slot: slot.choice });
    toast(t('waitlist.joined', { position }));
  };
}

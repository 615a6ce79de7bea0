import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawCoupon, type Coupon } from '../../api/loyalty';
import { confirm, IconButton, PanelRow, Pill, toastError } from '../../components';
import { joinFacts } from '../../locales';
import { useFacility, useManages } from '../../session';
import { couponFacts } from '../Memberships/passFacts';

/** `inherited` is a level's coupon on a member's page, where withdrawing it would take it from everyone. */
export function CouponRow({ coupon, inherited }: { coupon: Coupon; inherited?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const mayWithdraw = useManages() && !inherited;
  const withdrawal = useWithdrawCoupon(coupon.id);
  const label = t('loyalty.coupon.withdrawNamed', { name: coupon.name });

  async function withdraw(): Promise<void> {
    const message = t('loyalty.coupon.withdrawMessage');
    if (await confirm({ title: label, message, confirmLabel: t('loyalty.coupon.withdraw'), danger: true })) {
      await withdrawal.mutateAsync().catch(toastError);
    }
  }

  return (
    <PanelRow
      icon="coupon"
      label={coupon.name}
      detail={joinFacts([couponFacts(coupon, currency), inherited && t('loyalty.coupon.ofLevel')])}
      value={
        coupon.used ? (
          <Pill label={t('loyalty.coupon.used')} />
        ) : (
          mayWithdraw && <IconButton icon="delete" color="muted" label={label} onPress={withdraw} />
        )
      }
    />
  );
}

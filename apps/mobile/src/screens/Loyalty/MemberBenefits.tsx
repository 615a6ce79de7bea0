import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoupons } from '../../api/loyalty';
import { useChangeMember, type Member } from '../../api/members';
import { Panel, PanelRow, Section, toast, toastError } from '../../components';
import { PickerDialog } from '../../forms';
import { useNav } from '../../navigation';
import { useManages } from '../../session';
import { CouponDialog } from './CouponDialog';
import { CouponRow } from './CouponRow';
import { MileageDialog } from './MileageDialog';
import { useLevelOptions } from './useLevelOptions';

/** A member's level, mileage and coupons, each with its action. */
export function MemberBenefits({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { id: memberId } = member;
  const manages = useManages();
  const levels = useLevelOptions();
  const coupons = useCoupons(memberId).data ?? [];
  const change = useChangeMember(memberId);
  const [open, setOpen] = useState<'level' | 'mileage' | 'coupon'>();
  const close = (): void => setOpen(undefined);

  function setLevel(levelId: string | null): void {
    close();
    change.mutate({ levelId }, { onSuccess: () => toast(t('loyalty.levelSaved')), onError: toastError });
  }

  return (
    <Section title={t('loyalty.benefits')}>
      <Panel>
        <PanelRow
          icon="level"
          label={t('loyalty.level')}
          value={member.level?.name ?? t('loyalty.noLevel')}
          onPress={levels.length > 0 ? () => setOpen('level') : manages ? () => nav.go('Levels') : undefined}
        />
        {manages && (
          <PanelRow icon="mileage" label={t('loyalty.mileage.adjust')} onPress={() => setOpen('mileage')} />
        )}
        <PanelRow
          icon="history"
          label={t('loyalty.mileage.history')}
          onPress={() => nav.go('Mileage', { memberId })}
        />
        {coupons.map((coupon) => (
          <CouponRow key={coupon.id} coupon={coupon} inherited={coupon.levelId !== null} />
        ))}
        {manages && (
          <PanelRow icon="add" label={t('loyalty.coupon.issue')} onPress={() => setOpen('coupon')} />
        )}
      </Panel>
      {open === 'level' && (
        <PickerDialog<string | null>
          title={t('loyalty.level')}
          options={[{ value: null, label: t('loyalty.noLevel') }, ...levels]}
          chosen={[member.level?.id ?? null]}
          onPick={setLevel}
          onClose={close}
        />
      )}
      {open === 'mileage' && <MileageDialog memberId={memberId} onClose={close} />}
      {open === 'coupon' && <CouponDialog holder={{ memberId }} holderName={member.name} onClose={close} />}
    </Section>
  );
}

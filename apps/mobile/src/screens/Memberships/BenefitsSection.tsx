import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Benefits } from '../../api/memberships';
import { useHolderName } from '../../api/ownRecords';
import { Panel, PanelRow, Section } from '../../components';
import { joinFacts } from '../../locales';
import { couponFacts } from './passFacts';

/** The user's level, mileage and coupons at one facility, if they have any. */
export function BenefitsSection({ benefits }: { benefits: Benefits }): ReactNode {
  const { t } = useTranslation();
  const { facilityName, levelName, mileageRatePct, mileage, coupons, currency } = benefits;
  const holder = useHolderName(benefits.memberId);
  if (levelName === null && mileage === 0 && coupons.length === 0) return null;
  return (
    <Section title={joinFacts([t('memberships.benefitsAt', { name: facilityName }), holder])}>
      <Panel>
        {levelName !== null && (
          <PanelRow
            icon="level"
            label={t('memberships.level')}
            detail={mileageRatePct > 0 ? t('memberships.levelRate', { pct: mileageRatePct }) : undefined}
            value={levelName}
          />
        )}
        <PanelRow icon="mileage" label={t('memberships.mileage')} value={formatMoney(mileage, currency)} />
        {coupons.map((coupon) => (
          <PanelRow
            key={coupon.id}
            icon="coupon"
            label={coupon.name}
            detail={couponFacts(coupon, currency)}
          />
        ))}
      </Panel>
    </Section>
  );
}

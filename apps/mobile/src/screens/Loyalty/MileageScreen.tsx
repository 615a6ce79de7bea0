import { formatMoney } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMileageEntries } from '../../api/loyalty';
import { useMember } from '../../api/members';
import { ListPage, Money, Row } from '../../components';
import { formatDay, joinFacts } from '../../locales';
import type { ScreenProps } from '../../navigation';
import { useFacility, useManages } from '../../session';
import { MileageDialog } from './MileageDialog';

export function MileageScreen({ memberId }: ScreenProps<'Mileage'>): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const manages = useManages();
  const member = useMember(memberId).data;
  const [adjusting, setAdjusting] = useState(false);
  const balance = member && t('loyalty.mileage.balance', { amount: formatMoney(member.mileage, currency) });
  return (
    <ListPage
      title={t('loyalty.mileage.title')}
      subtitle={joinFacts([member?.name, balance])}
      query={useMileageEntries(memberId)}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => (
        <Row
          title={entry.reason}
          facts={[formatDay(entry.day)]}
          value={<Money signed amount={entry.delta} currency={currency} />}
        />
      )}
      empty={{ icon: 'mileage', title: t('loyalty.mileage.none'), message: t('loyalty.mileage.noneHint') }}
      add={manages ? { label: t('loyalty.mileage.adjust'), onPress: () => setAdjusting(true) } : undefined}
    >
      {adjusting && <MileageDialog memberId={memberId} onClose={() => setAdjusting(false)} />}
    </ListPage>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBalances, useOwedInAll } from '../../../api/sales';
import { ListPage, Money, Row } from '../../../components';
import { formatDay, words } from '../../../locales';
import { useNav } from '../../../navigation';
import { useFacility } from '../../../session';
import { PinnedTotal } from '../../Settlement/parts';

export function BalancesScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency } = useFacility();
  const total = useOwedInAll().data;
  return (
    <ListPage
      title={t('sales.balances.title')}
      query={useBalances()}
      keyOf={({ saleId }) => saleId}
      renderItem={({ saleId, memberName, passName, soldOn, owed }) => (
        <Row
          title={words.pay.person(memberName)}
          facts={[passName, t('sales.balances.soldOn', { day: formatDay(soldOn) })]}
          value={<Money amount={owed} currency={currency} />}
          onPress={() => nav.go('SaleDetail', { paymentId: saleId })}
        />
      )}
      empty={{ icon: 'receipt', title: t('sales.balances.none'), message: t('sales.balances.noneHint') }}
      footer={
        total && <PinnedTotal label={t('sales.balances.total')} amount={total.owed} currency={currency} />
      }
    />
  );
}

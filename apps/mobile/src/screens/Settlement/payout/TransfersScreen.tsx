import { type Month } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { isLocked } from '@facility/domain/openMonth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransfers, type Transfer } from '../../../api/payout';
import { Banner, Empty, ListPage, Money, Page, Row } from '../../../components';
import { formatDay, formatMonth } from '../../../locales';
import type { ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { ExportButton } from '../export/ExportButton';
import { useMonthParam } from '../months';
import { PinnedTotal } from '../parts';
import { BankAccountDialog } from './BankAccount';

function TransferList({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const query = useTransfers(month);
  const [editing, setEditing] = useState<Transfer>();
  const transfers = query.data ?? [];
  const missing = transfers.filter(({ account }) => !account).length;

  function renderTransfer(transfer: Transfer): ReactNode {
    const { instructorName, amount, account } = transfer;
    return (
      <Row
        title={instructorName}
        facts={
          account
            ? [
                account.bank,
                account.number,
                account.holder,
                t('payout.account.changedOn', { day: formatDay(account.changedOn) }),
              ]
            : undefined
        }
        value={<Money amount={amount} currency={currency} />}
        pill={account ? undefined : { label: t('payout.account.none'), tone: 'warning' }}
        onPress={() => setEditing(transfer)}
      />
    );
  }

  return (
    <ListPage
      title={t('payout.transfers.title')}
      subtitle={formatMonth(month)}
      query={query}
      top={
        missing > 0 && <Banner tone="warning" message={t('payout.transfers.missing', { count: missing })} />
      }
      keyOf={({ instructorId }) => instructorId}
      renderItem={renderTransfer}
      empty={{
        icon: 'checkCircle',
        title: t('payout.transfers.none'),
        message: t('payout.transfers.noneNext'),
      }}
      footer={
        transfers.length > 0 && (
          <PinnedTotal
            label={t('payout.transfers.total')}
            amount={sum(transfers.map(({ amount }) => amount))}
            currency={currency}
          >
            <ExportButton month={month} table="transfers" kind="main" />
          </PinnedTotal>
        )
      }
    >
      {editing && (
        <BankAccountDialog payee={editing} account={editing.account} onClose={() => setEditing(undefined)} />
      )}
    </ListPage>
  );
}

export function TransfersScreen(params: ScreenProps<'Transfers'>): ReactNode {
  const { t } = useTranslation();
  const month = useMonthParam(params.month);
  if (isLocked(useFacility(), month)) return <TransferList month={month} />;
  return (
    <Page title={t('payout.transfers.title')} subtitle={formatMonth(month)}>
      <Empty
        icon="lock"
        title={t('payout.transfers.draft', { month: formatMonth(month) })}
        message={t('payout.transfers.draftNext')}
      />
    </Page>
  );
}

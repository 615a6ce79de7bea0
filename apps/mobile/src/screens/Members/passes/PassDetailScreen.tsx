import { formatMoney } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskPassActivity } from '../../../api/activity';
import { useDeskPass, useDeskPassHistory, useVoidCarriedOver, type DeskPass } from '../../../api/passes';
import { confirm, Fact, Panel, PanelRow, toast, toastError, WhenLoaded } from '../../../components';
import { useNav, type ScreenProps } from '../../../navigation';
import { useManages } from '../../../session';
import { isUnended } from '../../Memberships/passFacts';
import { PassHistoryPage } from '../../Memberships/PassHistoryPage';
import { PassSummary } from '../../Memberships/PassSummary';
import { AdjustDialog } from './AdjustDialog';
import { PassActions } from './PassActions';

function PassFacts({ pass }: { pass: DeskPass }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const voiding = useVoidCarriedOver(pass.id);
  const manages = useManages();
  const [adjusting, setAdjusting] = useState(false);
  const { purchaseId, currency } = pass;
  const voidLabel = t('members.carryOver.void');

  async function voidPass(): Promise<void> {
    const message = t('members.carryOver.voidMessage');
    if (await confirm({ title: voidLabel, message, confirmLabel: voidLabel, danger: true })) {
      await voiding.mutateAsync().then(() => toast(t('members.carryOver.voided')), toastError);
    }
  }

  return (
    <>
      <Panel>
        <Fact label={t('members.pass.classes')} value={pass.classTypes.map(({ name }) => name).join(', ')} />
        <Fact label={t('members.pass.value')} value={formatMoney(pass.value, currency)} />
        {!!pass.transferredFrom && (
          <Fact label={t('members.transfer.fromLabel')} value={pass.transferredFrom} />
        )}
        {!!pass.transferredTo && <Fact label={t('members.transfer.toLabel')} value={pass.transferredTo} />}
        {pass.refundedValue > 0 && (
          <Fact label={t('members.sale.refunded')} value={formatMoney(-pass.refundedValue, currency)} />
        )}
        {manages && pass.actions.includes('adjust') && (
          <PanelRow
            icon="edit"
            label={t('members.adjust.title')}
            detail={t('members.adjust.hint')}
            onPress={() => setAdjusting(true)}
          />
        )}
        {purchaseId !== null && (
          <PanelRow
            icon="receipt"
            label={t('members.pass.sale')}
            detail={manages ? t('members.pass.saleHint') : undefined}
            onPress={() => nav.go('SaleDetail', { paymentId: purchaseId })}
          />
        )}
        {manages && pass.origin === 'carriedOver' && isUnended(pass) && (
          <PanelRow danger icon="delete" label={voidLabel} onPress={voidPass} />
        )}
      </Panel>
      {adjusting && <AdjustDialog pass={pass} onClose={() => setAdjusting(false)} />}
    </>
  );
}

export function PassDetailScreen({ membershipId }: ScreenProps<'PassDetail'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const steps = useDeskPassActivity(membershipId);
  const history = useDeskPassHistory(membershipId);
  return (
    <WhenLoaded title={t('members.pass.title')} query={useDeskPass(membershipId)}>
      {(pass) => (
        <PassHistoryPage
          title={pass.name}
          subtitle={pass.memberName}
          top={
            <>
              <PassSummary pass={pass} />
              <PassActions pass={pass} />
              <PassFacts pass={pass} />
            </>
          }
          pass={pass}
          steps={steps}
          visits={history}
          opens="purchase"
          onOpen={(paymentId) => nav.go('SaleDetail', { paymentId })}
        />
      )}
    </WhenLoaded>
  );
}

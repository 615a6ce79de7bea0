import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { giveUpPayment, openPayPage } from '../../api/payment';
import { Button, confirm, Empty, Page, Stack, toast, toastError } from '../../components';

/** Checkout, while the buyer still has to pay on the provider's page. */
export function PayOnPage({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const [isGivingUp, setIsGivingUp] = useState(false);

  async function giveUp(): Promise<void> {
    const isSure = await confirm({
      title: t('payment.giveUpTitle'),
      message: t('payment.giveUpMessage'),
      confirmLabel: t('payment.giveUp'),
      cancelLabel: t('payment.keepPaying'),
      danger: true,
    });
    if (!isSure) return;
    setIsGivingUp(true);
    await giveUpPayment().then((gaveUp) => gaveUp && toast(t('payment.gaveUp')), toastError);
    setIsGivingUp(false);
  }

  return (
    <Page
      title={t('booking.checkout.title')}
      footer={
        <Stack gap="sm">
          <Button kind="main" label={t('payment.openPage')} onPress={() => openPayPage().catch(toastError)} />
          <Button kind="quiet" label={t('payment.giveUp')} busy={isGivingUp} onPress={giveUp} />
        </Stack>
      }
    >
      <Empty icon="card" title={t('payment.onPage')} message={t('payment.onPageHint', { name })} />
    </Page>
  );
}

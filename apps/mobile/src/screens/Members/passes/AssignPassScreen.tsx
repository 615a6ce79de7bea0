import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api/members';
import { useSellPass, type NewSale } from '../../../api/sales';
import { toast } from '../../../components';
import { DateField, FieldRow, FormPage, MoneyField, useForm } from '../../../forms';
import { useNav, type ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { CreditField, MethodField, PaidOnField } from '../sales/saleFields';
import { isOnSale, PassTypeField } from './PassTypeField';

export function AssignPassScreen({ memberId }: ScreenProps<'AssignPass'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency, today } = useFacility();
  const sell = useSellPass();
  const form = useForm<Omit<NewSale, 'memberId'>>({
    defaults: {
      passTypeId: null,
      amount: null,
      method: 'card',
      paidOn: today,
      startsOn: today,
      instructorId: null,
    },
    onSubmit: (values) => sell.mutateAsync({ ...values, memberId }),
    onSaved() {
      toast(t('members.assign.done'));
      nav.back();
    },
  });
  return (
    <FormPage
      title={t('members.assign.title')}
      subtitle={useMember(memberId).data?.name}
      help={t('members.assign.help')}
      submitLabel={t('members.assign.submit')}
      form={form}
    >
      <PassTypeField
        form={form}
        name="passTypeId"
        label={t('members.pass.type')}
        offers={isOnSale}
        onChoose={({ price }) => form.setValue('amount', price, { shouldValidate: true })}
      />
      <MoneyField form={form} name="amount" label={t('members.assign.amount')} currency={currency} />
      <MethodField form={form} name="method" label={t('members.sale.method')} />
      <FieldRow hasDate>
        <PaidOnField form={form} name="paidOn" />
        <DateField form={form} name="startsOn" label={t('members.pass.startsOn')} />
      </FieldRow>
      <CreditField form={form} name="instructorId" />
    </FormPage>
  );
}

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api/members';
import { useCarryOver } from '../../../api/passes';
import { Banner, toast } from '../../../components';
import { DateField, FieldRow, FormPage, MoneyField, NumberField, useForm } from '../../../forms';
import { useNav, type ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { PassTypeField, usePassType } from './PassTypeField';

interface CarryOverValues {
  passTypeId: string;
  originalPrice: number;
  totalSessions: number | null;
  remainingSessions: number | null;
  totalDays: number | null;
  startsOn: string;
  endsOn: string;
}

export function CarryOverScreen({ memberId }: ScreenProps<'CarryOver'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency } = useFacility();
  const carryOver = useCarryOver();
  const form = useForm<CarryOverValues>({
    defaults: {},
    onSubmit: ({ totalSessions, remainingSessions, totalDays, ...values }) =>
      carryOver.mutateAsync({
        ...values,
        totalSessions: totalSessions ?? undefined,
        remainingSessions: remainingSessions ?? undefined,
        totalDays: totalDays ?? undefined,
        memberId,
      }),
    onSaved() {
      toast(t('members.carryOver.done'));
      nav.back();
    },
  });
  const isPeriod = usePassType(useWatch({ control: form.control, name: 'passTypeId' }))?.kind === 'period';
  return (
    <FormPage
      title={t('members.carryOver.title')}
      subtitle={useMember(memberId).data?.name}
      submitLabel={t('members.carryOver.submit')}
      form={form}
    >
      <Banner message={t('members.carryOver.note')} />
      <PassTypeField
        form={form}
        name="passTypeId"
        label={t('members.pass.type')}
        offers={({ kind }) => kind !== 'oneTime'}
        onChoose={({ price, sessions }) => {
          form.setValue('originalPrice', price, { shouldValidate: true });
          form.setValue('totalSessions', sessions);
        }}
      />
      <MoneyField
        form={form}
        name="originalPrice"
        label={t('members.carryOver.originalPrice')}
        currency={currency}
      />
      {isPeriod ? (
        <NumberField
          form={form}
          name="totalDays"
          label={t('members.carryOver.totalDays')}
          hint={t('members.carryOver.totalDaysHint')}
          min={1}
          optional
        />
      ) : (
        <FieldRow>
          <NumberField
            form={form}
            name="totalSessions"
            label={t('members.carryOver.totalSessions')}
            min={1}
          />
          <NumberField
            form={form}
            name="remainingSessions"
            label={t('members.carryOver.remainingSessions')}
          />
        </FieldRow>
      )}
      <FieldRow hasDate>
        <DateField form={form} name="startsOn" label={t('members.pass.startsOn')} />
        <DateField form={form} name="endsOn" label={t('members.pass.endsOn')} />
      </FieldRow>
    </FormPage>
  );
}

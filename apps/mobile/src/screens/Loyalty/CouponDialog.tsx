import { addDays } from '@facility/domain/calendar';
import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIssueCoupon } from '../../api/loyalty';
import { toast } from '../../components';
import {
  ChoiceField,
  DateField,
  FormDialog,
  MoneyField,
  PercentField,
  TextField,
  useForm,
} from '../../forms';
import { useFacility } from '../../session';

interface CouponValues {
  name: string;
  byPct: boolean;
  discountPct: number;
  discountAmount: number;
  expiresOn: string;
}

interface CouponDialogProps {
  holder: { memberId: string } | { levelId: string };
  holderName: string;
  onClose: () => void;
}

export function CouponDialog({ holder, holderName, onClose }: CouponDialogProps): ReactNode {
  const { t } = useTranslation();
  const { currency, today } = useFacility();
  const issue = useIssueCoupon();
  const form = useForm<CouponValues>({
    defaults: {
      name: '',
      byPct: true,
      discountPct: null,
      discountAmount: null,
      expiresOn: addDays(today, 30),
    },
    onSubmit: ({ byPct, discountPct, discountAmount, ...coupon }) =>
      issue.mutateAsync({ ...coupon, ...holder, ...(byPct ? { discountPct } : { discountAmount }) }),
    onSaved() {
      toast(t('loyalty.coupon.done'));
      onClose();
    },
  });
  const byPct = useWatch({ control: form.control, name: 'byPct' });
  return (
    <FormDialog
      title={t('loyalty.coupon.issueFor', { name: holderName })}
      submitLabel={t('loyalty.coupon.issue')}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('loyalty.coupon.name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
      />
      <ChoiceField
        form={form}
        name="byPct"
        label={t('loyalty.coupon.kind')}
        options={[
          { value: true, label: t('loyalty.coupon.byPct') },
          { value: false, label: t('loyalty.coupon.byAmount') },
        ]}
      />
      {byPct ? (
        <PercentField form={form} name="discountPct" label={t('loyalty.coupon.pct')} min={0.01} />
      ) : (
        <MoneyField
          form={form}
          name="discountAmount"
          label={t('loyalty.coupon.amount')}
          currency={currency}
          min={1}
        />
      )}
      <DateField form={form} name="expiresOn" label={t('loyalty.coupon.expiresOn')} min={today} />
    </FormDialog>
  );
}

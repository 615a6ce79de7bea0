import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePassTypes, type PassType } from '../../api/catalog';
import type { MemberName } from '../../api/members';
import { useSeatWalkIn, type SeatedWalkIn } from '../../api/roster';
import type { DeskMethod } from '../../api/sales';
import type { SessionDetail } from '../../api/schedule';
import { Dialog, Missing, Text, toast } from '../../components';
import { ChoiceField, ContactField, FormDialog, MoneyField, TextField, useForm } from '../../forms';
import { useFacility } from '../../session';
import { BenefitFields, billWith, type BenefitValues } from '../Loyalty/BenefitFields';
import { askingToShare } from '../Members/askingToShare';
import { isOnSale } from '../Members/passes/PassTypeField';
import { AmountLine } from '../Members/sales/AmountLine';
import { MethodField } from '../Members/sales/saleFields';
import { useSpendable } from '../Members/sales/useSpendable';

/** A member with no pass for the class, or what was typed in the search for someone who is not one yet. */
export type Arrival = { member: MemberName; typed?: undefined } | { member?: undefined; typed: string };

interface WalkInProps {
  session: SessionDetail;
  arrival: Arrival;
  onClose: () => void;
}

interface WalkInValues extends BenefitValues {
  name: string;
  contactPhone: string;
  country?: string;
  passTypeId: string;
  price: number;
  method: DeskMethod;
}

function WalkInForm({ session, arrival, onClose, offers }: WalkInProps & { offers: PassType[] }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const { member, typed = '' } = arrival;
  const seat = useSeatWalkIn(session.id);
  const spendable = useSpendable(member?.id);
  // One that only staff can sell may be a favour, so it is never the one that is taken without a choice.
  const usual = offers.find(
    ({ kind, availability, firstTimersOnly }) =>
      kind === 'oneTime' && availability === 'everywhere' && !firstTimersOnly,
  );
  const isNumber = !/\p{L}/u.test(typed);
  const form = useForm<WalkInValues, SeatedWalkIn>({
    defaults: {
      name: isNumber ? '' : typed,
      contactPhone: isNumber ? typed : '',
      passTypeId: usual?.id ?? null,
      price: usual?.price ?? null,
      method: 'card',
      couponId: null,
      mileage: null,
    },
    onSubmit({ name, contactPhone, country, ...order }) {
      const { total: amount, couponId, mileageUsed: mileage } = billWith(spendable, order.price, order);
      const who = member ? { memberId: member.id } : { name, contactPhone, country };
      return askingToShare((sharing) =>
        seat.mutateAsync({ ...order, ...who, ...sharing, amount, couponId, mileage }),
      );
    },
    onSaved({ checkedIn }, { name }) {
      toast(
        t(checkedIn ? 'members.walkIn.checkedIn' : 'members.walkIn.booked', { name: member?.name ?? name }),
      );
      onClose();
    },
  });
  const values = useWatch({ control: form.control });
  const listPrice = offers.find(({ id }) => id === values.passTypeId)?.price;
  const { setValue } = form;
  useEffect(() => {
    if (listPrice !== undefined) setValue('price', listPrice, { shouldValidate: true });
  }, [values.passTypeId, listPrice, setValue]);
  const bill = billWith(spendable, values.price, values);

  return (
    <FormDialog
      title={member?.name ?? t('members.walkIn.title')}
      submitLabel={t(session.checkInOpened ? 'members.walkIn.checkIn' : 'members.walkIn.book')}
      form={form}
      onClose={onClose}
    >
      {member ? (
        <Text color="muted">{t('members.walkIn.needsPass')}</Text>
      ) : (
        <>
          <TextField
            form={form}
            name="name"
            label={t('members.form.name')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoFocus={isNumber}
          />
          <ContactField
            form={form}
            name="contactPhone"
            label={t('members.detail.phone')}
            phoneOnly
            optional
            autoFocus={!isNumber}
          />
        </>
      )}
      <ChoiceField
        form={form}
        name="passTypeId"
        label={t('members.pass.type')}
        options={offers.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <MoneyField form={form} name="price" label={t('sales.price')} currency={currency} />
      <BenefitFields atDesk form={form} spendable={spendable} price={bill.price} currency={currency} />
      <MethodField form={form} name="method" label={t('members.sale.method')} />
      {bill.total !== bill.price && <AmountLine label={t('members.assign.toPay')} amount={bill.total} />}
    </FormDialog>
  );
}

/** Sells a pass for this class and seats its buyer, in one step. */
export function WalkInDialog(props: WalkInProps): ReactNode {
  const { t } = useTranslation();
  const query = usePassTypes();
  const offers = query.data?.items
    .filter(
      (passType) => isOnSale(passType) && passType.allowedClassTypeIds.includes(props.session.classType.id),
    )
    .sort((a, b) => a.price - b.price);
  if (offers?.length) return <WalkInForm {...props} offers={offers} />;
  return (
    <Dialog title={props.arrival.member?.name ?? t('members.walkIn.title')} onClose={props.onClose}>
      {offers ? <Text color="muted">{t('members.walkIn.nothingOnSale')}</Text> : <Missing query={query} />}
    </Dialog>
  );
}

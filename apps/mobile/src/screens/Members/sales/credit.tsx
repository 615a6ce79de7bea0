import {
  assertCredits,
  evenPercentages,
  MAX_CREDITS,
  soleCredit,
  type Credit,
} from '@facility/domain/credits';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useFieldArray, type FieldValues } from 'react-hook-form';
import { useInstructors } from '../../../api/staff';
import { Button, Text, toastError } from '../../../components';
import {
  Field,
  FormDialog,
  PercentField,
  PickerButton,
  PickerDialog,
  SelectField,
  useField,
  useForm,
  type PickerOption,
} from '../../../forms';
import { RemovableRow } from './RemovableRow';
import type { Unlabelled } from './saleFields';

const SHARED = 'shared';

/** "Hana", or "Hana 60%, Joon 40%". */
export const creditNames = (credits: readonly { name: string; pct: number }[]): string =>
  credits.map((credit) => (credits.length > 1 ? t('sales.share.of', credit) : credit.name)).join(', ');

/** Someone who has left can still be credited with a sale from before they did, and is listed last. */
const useCreditOptions = (): PickerOption<string>[] =>
  [...(useInstructors().data?.items ?? [])]
    .sort((a, b) => Number(a.hasLeft) - Number(b.hasLeft))
    .map(({ id, name }) => ({ value: id, label: name }));

interface CreditDialogProps {
  credits: readonly Credit[];
  onSave: (credits: Credit[]) => Promise<unknown>;
  onClose: () => void;
}

interface Share {
  instructorId: string | null;
  pct: number;
}

const evenly = (ids: Share['instructorId'][]): Share[] =>
  evenPercentages(ids.length).map((pct, index) => ({ instructorId: ids[index] ?? null, pct }));

function ShareDialog({ credits, onSave, onClose }: CreditDialogProps): ReactNode {
  const options = useCreditOptions();
  const form = useForm<{ credits: Share[] }>({
    defaults: {
      credits:
        credits.length > 1
          ? credits.map(({ instructorId, pct }) => ({ instructorId, pct }))
          : evenly([credits[0]?.instructorId ?? null, null]),
    },
    onSubmit(values) {
      const shares = values.credits.filter((share): share is Credit => share.instructorId !== null);
      assertCredits(shares);
      return onSave(shares);
    },
    onSaved: onClose,
  });
  const { fields, replace } = useFieldArray({ control: form.control, name: 'credits' });
  const chosen = (): Share['instructorId'][] =>
    form.getValues('credits').map(({ instructorId }) => instructorId);
  return (
    <FormDialog title={t('sales.share.title')} form={form} onClose={onClose}>
      <Text color="muted">{t('sales.share.note')}</Text>
      {fields.map(({ id }, row) => {
        const number = row + 1;
        return (
          <RemovableRow
            key={id}
            removeLabel={t('sales.share.remove', { number })}
            onRemove={
              fields.length > 2 && (() => replace(evenly(chosen().filter((_id, index) => index !== row))))
            }
          >
            <SelectField
              form={form}
              name={`credits.${row}.instructorId`}
              label={t('sales.share.instructor', { number })}
              options={options}
            />
            <PercentField
              form={form}
              name={`credits.${row}.pct`}
              label={t('sales.share.pct', { number })}
              min={0.01}
            />
          </RemovableRow>
        );
      })}
      {fields.length < Math.min(MAX_CREDITS, options.length) && (
        <Button
          compact
          icon="add"
          label={t('sales.share.add')}
          onPress={() => replace(evenly([...chosen(), null]))}
        />
      )}
    </FormDialog>
  );
}

/** One tap credits one instructor, or nobody. Its last option opens the shares. */
export function CreditPicker(props: CreditDialogProps): ReactNode {
  const { credits, onSave, onClose } = props;
  const instructors = useCreditOptions();
  const [sharing, setSharing] = useState(false);
  if (sharing) return <ShareDialog {...props} />;
  return (
    <PickerDialog<string | null>
      title={t('members.sale.credit')}
      options={[
        { value: null, label: t('members.sale.nobody') },
        ...instructors,
        ...(instructors.length > 1 ? [{ value: SHARED, label: t('sales.share.option') }] : []),
      ]}
      chosen={[credits.length > 1 ? SHARED : (credits[0]?.instructorId ?? null)]}
      onClose={onClose}
      onPick={(picked) => {
        if (picked === SHARED) return setSharing(true);
        onClose();
        onSave(soleCredit(picked)).catch(toastError);
      }}
    />
  );
}

export function CreditField<Values extends FieldValues>(props: Unlabelled<Values>): ReactNode {
  const instructors = useCreditOptions();
  const [picking, setPicking] = useState(false);
  const { value, error, change } = useField<Credit[], Values>(props);
  const credits = value ?? [];
  const named = credits.map(({ instructorId, pct }) => ({
    name: instructors.find((option) => option.value === instructorId)?.label ?? '',
    pct,
  }));
  const label = t('members.sale.credit');
  return (
    <Field label={label} error={error} optional>
      <PickerButton
        label={label}
        text={creditNames(named) || undefined}
        placeholder={t('members.sale.nobody')}
        invalid={!!error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CreditPicker
          credits={credits}
          onSave={(chosen) => Promise.resolve(change(chosen))}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

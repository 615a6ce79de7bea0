import { formatMoney } from '@facility/domain/money';
import { isSoldAtDesk } from '@facility/domain/passes/onSale';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePassTypes, type PassType } from '../../../api/catalog';
import { Banner, Button, Loaded } from '../../../components';
import { Field, PickerButton, PickerDialog, useField, type FieldProps } from '../../../forms';
import { joinFacts } from '../../../locales';
import { useFacility, useManages } from '../../../session';
import { useAddPassTypeInPlace } from '../../Catalog/addInPlace';

interface PassTypeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  offers: (passType: PassType) => boolean;
  /** For filling in the price and size that go with the choice. */
  onChoose: (passType: PassType) => void;
}

export const isOnSale = (passType: PassType): boolean => isSoldAtDesk(passType.availability);

export const usePassType = (passTypeId: string | null): PassType | undefined =>
  usePassTypes().data?.items.find(({ id }) => id === passTypeId);

export function PassTypeField<Values extends FieldValues>(props: PassTypeFieldProps<Values>): ReactNode {
  const { label, offers, onChoose } = props;
  const { t } = useTranslation();
  const addPassType = useAddPassTypeInPlace();
  const { currency } = useFacility();
  const manages = useManages();
  const query = usePassTypes();
  const [open, setOpen] = useState(false);
  const { value, error, change } = useField<string, Values>(props, (id) => !id && t('forms.chooseOne'));
  const passTypes = query.data?.items.filter(offers) ?? [];
  const chosen = usePassType(value);
  const describe = ({ sessions, days, price, firstTimersOnly }: PassType): string =>
    joinFacts([
      sessions !== null && t('common.sessions', { count: sessions }),
      days !== null && t('common.days', { count: days }),
      formatMoney(price, currency),
      firstTimersOnly && t('catalog.firstTimer.only'),
    ]);

  function choose(passType: PassType): void {
    change(passType.id);
    onChoose(passType);
    setOpen(false);
  }

  async function add(name: string): Promise<void> {
    setOpen(false);
    const added = await addPassType(name);
    if (offers(added)) choose(added);
  }

  return (
    <Field label={label} hint={chosen && describe(chosen)} error={error}>
      <Loaded quiet query={query}>
        {() =>
          passTypes.length > 0 ? (
            <PickerButton label={label} text={chosen?.name} invalid={!!error} onPress={() => setOpen(true)} />
          ) : (
            <Banner
              message={t('members.pass.none')}
              action={manages && <Button compact label={t('members.pass.create')} onPress={() => add('')} />}
            />
          )
        }
      </Loaded>
      {open && (
        <PickerDialog
          title={label}
          options={passTypes.map((passType) => ({
            value: passType.id,
            label: passType.name,
            detail: describe(passType),
          }))}
          chosen={[value]}
          onPick={(picked) => passTypes.filter(({ id }) => id === picked).forEach(choose)}
          onAdd={manages ? add : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

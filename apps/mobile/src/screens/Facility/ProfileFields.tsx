import { CURRENCIES, type Currency } from '@facility/domain/money';
import { MAX_AREA_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { currencySymbol } from '@facility/domain/typed/numbers';
import { SPORTS } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTimeZones, type FacilitySetup } from '../../api/facility';
import { StaleNotice } from '../../components/states';
import { MultiSelectField, SelectField, TextField, type Form, type PickerOption } from '../../forms';
import { choicesOf, joinFacts, nameOf } from '../../locales';
import { PositionField } from '../../permissions';
import { LANGUAGE_OPTIONS } from '../Account/LanguagePicker';

export type ProfileValues = Pick<
  FacilitySetup,
  'name' | 'areaText' | 'sports' | 'timeZone' | 'currency' | 'description' | 'position'
> & {
  /** Asked for with a new facility, of an owner who has given none. */
  ownName?: string;
  /** A new facility takes its owner's. */
  language?: FacilitySetup['language'];
};

const currencyOptions = (): PickerOption<Currency>[] =>
  CURRENCIES.map((value) => ({
    value,
    label: currencySymbol(value) === value ? value : `${value} (${currencySymbol(value)})`,
    detail: nameOf('currency', value),
  }));

const zoneLabel = (id: string): string => id.replaceAll('_', ' ');

function TimeZoneField(props: { form: Form<ProfileValues>; hint: string; disabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const zones = useTimeZones();
  const chosen = useWatch({ control: props.form.control, name: 'timeZone' });
  const options: PickerOption<string>[] = (zones.data?.items ?? []).map(({ id, name, offset }) => ({
    value: id,
    label: zoneLabel(id),
    detail: joinFacts([name, offset]),
  }));
  // A device may know its zone by a name that the list does not use.
  if (chosen && !options.some(({ value }) => value === chosen)) {
    options.unshift({ value: chosen, label: zoneLabel(chosen) });
  }
  return (
    <>
      <SelectField {...props} name="timeZone" label={t('facility.timeZone')} options={options} />
      <StaleNotice query={zones} />
    </>
  );
}

/** `saved` is absent while the facility is being created. */
export function ProfileFields({
  form,
  saved,
}: {
  form: Form<ProfileValues>;
  saved?: FacilitySetup;
}): ReactNode {
  const { t } = useTranslation();
  const hintFor = (isFixed: boolean | undefined) => (isFixed ? 'Fixed' : saved ? 'Keeps' : 'Hint');
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('facility.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="areaText"
        label={t('facility.area')}
        hint={t('facility.areaHint')}
        maxLength={MAX_AREA_LENGTH}
      />
      <MultiSelectField
        form={form}
        name="sports"
        label={t('facility.sports')}
        options={choicesOf('sport', SPORTS)}
      />
      <TimeZoneField
        form={form}
        hint={t(`facility.timeZone${hintFor(saved?.timeZoneFixed)}`)}
        disabled={saved?.timeZoneFixed}
      />
      <SelectField
        form={form}
        name="currency"
        label={t('facility.currency')}
        options={currencyOptions()}
        hint={t(`facility.currency${hintFor(saved?.currencyFixed)}`)}
        disabled={saved?.currencyFixed}
      />
      {saved && (
        <SelectField
          form={form}
          name="language"
          label={t('facility.language')}
          hint={t('facility.languageHint')}
          options={LANGUAGE_OPTIONS}
        />
      )}
      <TextField
        form={form}
        name="description"
        label={t('facility.description')}
        optional
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <PositionField form={form} name="position" />
    </>
  );
}

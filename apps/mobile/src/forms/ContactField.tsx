import { getLocales } from 'expo-localization';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '../components';
import { useShown } from '../locales/shown';
import { ViewerContext } from '../session';
import { deviceValue, isOneOf } from '../storage/deviceValue';
import { size, space } from '../theme';
import { PickerDialog } from './PickerDialog';
import { TextField, type TextFieldProps } from './TextField';
import { useField } from './useField';

export const countryOptions = (): { value: string; label: string }[] =>
  Object.entries(useShown.getState().countries).map(([value, label]) => ({ value, label }));
const isCountry = isOneOf(Object.keys(useShown.getState().countries));
const lastChosen = deviceValue('contact.country', isCountry);

/** The one last chosen on this device, or else the device's own. A saved number is shown as the device's country writes it. */
const startingCountry = (isBlank: boolean): string =>
  (isBlank ? lastChosen.read() : undefined) ??
  getLocales()
    .map((locale) => locale.regionCode)
    .find(isCountry) ??
  'KR';

interface ContactFieldProps<Values extends FieldValues> extends Omit<TextFieldProps<Values>, 'label'> {
  label?: string;
  phoneOnly?: boolean;
  /** The user's own number, which starts in the device's country even while they work at a facility. */
  own?: boolean;
}

/** The text goes to the server as typed, with the form's `country`, in which a number with no code is read. */
export function ContactField<Values extends FieldValues>(props: ContactFieldProps<Values>): ReactNode {
  const { phoneOnly, own, label, ...field } = props;
  const facility = useContext(ViewerContext)?.facility;
  const deskCountry = own ? undefined : facility?.country;
  const countryName = 'country' as FieldPath<Values>;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { value: country, change } = useField<string, Values>({ form: field.form, name: countryName });
  const typed = String(useWatch({ control: field.form.control, name: field.name }) ?? '');
  const isBlank = typed === '';
  const { resetField } = field.form;
  useEffect(() => {
    if (country === null)
      resetField(countryName, { defaultValue: (deskCountry ?? startingCountry(isBlank)) as never });
  }, [country, countryName, deskCountry, isBlank, resetField]);

  return (
    <>
      <TextField
        {...field}
        label={label ?? t('forms.contact')}
        inputMode={phoneOnly ? 'tel' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        after={
          !/[@\p{L}]|^\s*\+/u.test(typed) && (
            <Tappable
              aria-label={`${t('forms.country')}: ${country}`}
              disabled={field.disabled}
              onPress={() => setOpen(true)}
              style={styles.country}
            >
              <Text variant="label" color="accent">
                {country}
              </Text>
              <Icon name="chevronDown" size={14} color="accent" />
            </Tappable>
          )
        }
      />
      {open && (
        <PickerDialog
          title={t('forms.country')}
          options={countryOptions()}
          chosen={country ? [country] : []}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            if (!deskCountry) lastChosen.write(picked);
            change(picked);
            field.form.clearErrors(field.name);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minWidth: size.touch,
    minHeight: size.touch,
  },
});

// The three forms that each change one part of a facility's settings.
import { MAX_BOOK_AHEAD_DAYS, MAX_CLASSES_PER_DAY } from '@facility/domain/bookingLimits';
import { MAX_HOUSE_RULES_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeFacility, useFacilitySetup, type FacilitySetup } from '../../api/facility';
import { Loaded, SectionTitle, Text } from '../../components';
import {
  FormPage,
  NumberField,
  PercentField,
  TextField,
  useForm,
  WeeklyBlocksField,
  type Form,
} from '../../forms';
import { useBackWhenSaved } from '../../navigation';
import { ProfileFields, type ProfileValues } from './ProfileFields';

interface SettingsFormProps<Values extends FieldValues> {
  title: string;
  /** Only these are sent, so one form never undoes what was saved in another. */
  pick: (saved: FacilitySetup) => Values;
  children: (form: Form<Values>, saved: FacilitySetup) => ReactNode;
}

function SettingsForm<Values extends Partial<FacilitySetup>>({
  title,
  pick,
  children,
}: SettingsFormProps<Values>): ReactNode {
  const setup = useFacilitySetup();
  const change = useChangeFacility();
  const form = useForm<Values>({
    defaults: setup.data ? pick(setup.data) : {},
    onSubmit: (values) => change.mutateAsync(values),
    onSaved: useBackWhenSaved(),
  });
  return (
    <FormPage title={title} form={form} submitDisabled={!setup.data}>
      <Loaded query={setup}>{(saved) => children(form, saved)}</Loaded>
    </FormPage>
  );
}

export function FacilityProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsForm<ProfileValues>
      title={t('facility.details')}
      pick={({ name, areaText, sports, timeZone, currency, language, description, position }) => ({
        name,
        areaText,
        sports,
        timeZone,
        currency,
        language,
        description,
        position,
      })}
    >
      {(form, saved) => <ProfileFields form={form} saved={saved} />}
    </SettingsForm>
  );
}

export function OpeningHoursScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsForm title={t('facility.hours')} pick={({ openHours }) => ({ openHours })}>
      {(form) => (
        <WeeklyBlocksField
          form={form}
          name="openHours"
          label={t('facility.everyWeek')}
          hint={t('facility.hoursHint')}
        />
      )}
    </SettingsForm>
  );
}

export function FacilityPoliciesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsForm
      title={t('facility.policies')}
      pick={({ cancelWindowHours, refundFeePct, houseRules, bookAheadDays, classesPerDay }) => ({
        cancelWindowHours,
        refundFeePct,
        houseRules,
        bookAheadDays,
        classesPerDay,
      })}
    >
      {(form) => (
        <>
          <Text color="muted">{t('facility.policiesNote')}</Text>
          <NumberField
            form={form}
            name="cancelWindowHours"
            label={t('facility.cancelWindow')}
            hint={t('facility.cancelWindowHint')}
            unit={t('facility.hoursUnit')}
          />
          <PercentField
            form={form}
            name="refundFeePct"
            label={t('facility.refundFee')}
            hint={t('facility.refundFeeHint')}
          />
          <TextField
            form={form}
            name="houseRules"
            label={t('facility.houseRules')}
            optional
            multiline
            maxLength={MAX_HOUSE_RULES_LENGTH}
          />
          <SectionTitle title={t('facility.limits')} />
          <Text color="muted">{t('facility.limitsNote')}</Text>
          <NumberField
            form={form}
            name="bookAheadDays"
            label={t('facility.bookAhead')}
            hint={t('facility.bookAheadHint')}
            optional
            min={1}
            max={MAX_BOOK_AHEAD_DAYS}
          />
          <NumberField
            form={form}
            name="classesPerDay"
            label={t('facility.classesPerDay')}
            hint={t('facility.classesPerDayHint')}
            optional
            min={1}
            max={MAX_CLASSES_PER_DAY}
          />
        </>
      )}
    </SettingsForm>
  );
}

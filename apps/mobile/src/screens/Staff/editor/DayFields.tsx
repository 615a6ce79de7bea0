import { addMonths, firstDayOf, monthOf } from '@facility/domain/calendar';
import { startFor } from '@facility/domain/payRules/spans';
import { judgesWholeMonth } from '@facility/domain/settlement/payRule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, SectionTitle, Stack } from '../../../components';
import { DateField } from '../../../forms';
import { formatShortDay } from '../../../locales';
import { useFacility } from '../../../session';
import type { RuleFieldsProps } from './RateFields';

interface DayFieldsProps extends RuleFieldsProps {
  isChange: boolean;
  /** The rate interrupts another, which comes back after its last day. */
  interrupts: boolean;
}

export function DayFields({ form, values, isChange, interrupts }: DayFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const thisMonth = monthOf(today);
  const likelyStarts = new Set([
    firstDayOf(thisMonth),
    startFor(values.kind, today),
    firstDayOf(addMonths(thisMonth, 1)),
  ]);
  return (
    <>
      <SectionTitle title={t('staff.rule.when')} />
      <Stack gap="xs">
        <DateField
          form={form}
          name="startsOn"
          label={t(isChange ? 'staff.rule.changesOn' : 'staff.rule.startsOn')}
          hint={judgesWholeMonth(values.kind) ? t('staff.rule.wholeMonth') : undefined}
        />
        <Chips
          wrap
          label={t('staff.rule.quickStart')}
          options={[...likelyStarts].map((value) => ({
            value,
            label: value === today ? t('common.today') : formatShortDay(value),
          }))}
          value={values.startsOn}
          onChange={(day) => form.setValue('startsOn', day, { shouldDirty: true, shouldValidate: true })}
        />
      </Stack>
      <DateField
        optional
        form={form}
        name="endsOn"
        label={t('staff.rule.endsOn')}
        hint={t(interrupts ? 'payTimeline.untilNextChange' : 'staff.rule.noEnd')}
      />
    </>
  );
}

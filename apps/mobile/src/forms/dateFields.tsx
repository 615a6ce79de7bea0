import { monthOf, type Day } from '@facility/domain/calendar';
import { parseDay } from '@facility/domain/typed/days';
import { parseClockTime } from '@facility/domain/typed/times';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Dialog, IconButton, MonthGrid, MonthSwitch } from '../components';
import { formatDay, formatTime, words } from '../locales';
import { useToday } from '../session';
import { space } from '../theme';
import { ParsedField } from './ParsedField';
import type { FieldProps } from './useField';

interface DayLimits {
  min?: Day;
  max?: Day;
}

interface CalendarProps extends DayLimits {
  title: string;
  day: Day | null;
  onChange: (day: Day) => void;
}

function CalendarDialog({
  title,
  day,
  onChange,
  min,
  max,
  onClose,
}: CalendarProps & { onClose: () => void }): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(
    monthOf(day ?? (min && min > today ? min : max && max < today ? max : today)),
  );
  return (
    <Dialog title={title} onClose={onClose}>
      <View style={{ marginHorizontal: -space.md, minHeight: 356 }}>
        <MonthSwitch month={month} onChange={setMonth} min={min && monthOf(min)} max={max && monthOf(max)} />
        <MonthGrid
          month={month}
          day={day ?? undefined}
          today={today}
          min={min}
          max={max}
          onChange={(chosen) => {
            onChange(chosen);
            onClose();
          }}
        />
      </View>
    </Dialog>
  );
}

function CalendarButton(props: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={{ marginRight: -space.md, marginLeft: -space.lg }}>
      <IconButton icon="calendar" label={t('forms.openCalendar')} onPress={() => setOpen(true)} />
      {open && <CalendarDialog {...props} onClose={() => setOpen(false)} />}
    </View>
  );
}

/** Typed in most spellings, or picked from a calendar. */
export function DateField<Values extends FieldValues>({
  min,
  max,
  ...field
}: FieldProps<Values> & DayLimits): ReactNode {
  const { t } = useTranslation();
  return (
    <ParsedField<Values, Day>
      {...field}
      placeholder={t('forms.dayFormat')}
      parse={parseDay}
      print={String}
      check={(day) => {
        if (min && day < min) return t('forms.notBefore', { limit: formatDay(min) });
        return max && day > max && t('forms.notAfter', { limit: formatDay(max) });
      }}
      after={(day, change) =>
        !field.disabled && (
          <CalendarButton title={field.label} day={day} onChange={change} min={min} max={max} />
        )
      }
    />
  );
}

/** A phone's number pad has no colon, but "930" is read as 09:30. A 12-hour clock needs letters. */
export const timeInputMode = (): 'text' | 'numeric' =>
  Platform.OS !== 'web' && words.formats.locale.clock === 24 ? 'numeric' : 'text';

export function TimeField<Values extends FieldValues>(field: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <ParsedField
      {...field}
      inputMode={timeInputMode()}
      placeholder={formatTime('10:00').replace('10:00', t('forms.timeFormat'))}
      parse={(text) => parseClockTime(text, 'start')}
      print={formatTime}
    />
  );
}

import { addMonths, type Month } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Text } from './Text';
import { formatMonth } from '../locales/format';

interface PeriodSwitchProps {
  title: string;
  unit: 'week' | 'month';
  onStep: (step: -1 | 1) => void;
  atStart?: boolean;
  atEnd?: boolean;
}

export function PeriodSwitch({ title, unit, onStep, atStart, atEnd }: PeriodSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline gap="none">
      <IconButton
        icon="chevronLeft"
        label={t(`common.previous.${unit}`)}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <Text variant="subheading" align="center" aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Text>
      <IconButton
        icon="chevronRight"
        label={t(`common.next.${unit}`)}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}

interface MonthSwitchProps {
  month: Month;
  onChange: (month: Month) => void;
  min?: Month;
  max?: Month;
}

export function MonthSwitch({
  month,
  onChange,
  min = '2000-01',
  max = '2099-12',
}: MonthSwitchProps): ReactNode {
  return (
    <PeriodSwitch
      title={formatMonth(month)}
      unit="month"
      atStart={month <= min}
      atEnd={month >= max}
      onStep={(step) => onChange(addMonths(month, step))}
    />
  );
}

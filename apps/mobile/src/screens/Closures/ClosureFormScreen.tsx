import type { DayRange } from '@facility/domain/passes/status';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { previewClosure, useCloseDays, type ClosurePreview, type NewClosure } from '../../api/closures';
import type { ScheduleOutcome } from '../../api/schedule';
import { confirm, Fact, Panel, Section, Text } from '../../components';
import { DateField, FieldRow, FormPage, SwitchField, useForm } from '../../forms';
import { formatCount, formatDayRange } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { useOutcomeReport } from '../Schedule/useOutcomeReport';

type Previewed = ClosurePreview & DayRange;

function Preview({ preview, extendsPasses }: { preview: Previewed; extendsPasses: boolean }): ReactNode {
  const { t } = useTranslation();
  const counts = [
    'sessions',
    'bookings',
    'members',
    ...(extendsPasses ? (['passes'] as const) : []),
  ] as const;
  return (
    <Section title={t('closures.form.preview')}>
      <Panel>
        <Fact
          strong
          label={formatDayRange(preview.startsOn, preview.endsOn)}
          value={t('closures.days', { count: preview.days })}
        />
        {counts.map((name) => (
          <Fact key={name} label={t(`closures.preview.${name}`)} value={formatCount(preview[name])} />
        ))}
      </Panel>
      <Text variant="small" color="muted">
        {t('closures.preview.note')}
      </Text>
    </Section>
  );
}

/** The button previews first, and closes only the days that the preview is of. */
export function ClosureFormScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { facilityId, today } = useFacility();
  const close = useCloseDays();
  const report = useOutcomeReport();
  const [previewed, setPreviewed] = useState<Previewed>();
  const previewOf = ({ startsOn, endsOn }: Partial<DayRange>): Previewed | undefined =>
    previewed?.startsOn === startsOn && previewed?.endsOn === endsOn ? previewed : undefined;

  const form = useForm<NewClosure, ScheduleOutcome | void>({
    defaults: { startsOn: null, endsOn: null, extendsPasses: true },
    async onSubmit({ extendsPasses, ...days }) {
      if (!previewOf(days)) return setPreviewed({ ...days, ...(await previewClosure(facilityId, days)) });
      // Or a double tap on Preview would close them.
      const isSure = await confirm({
        title: t('closures.preview.sure', { days: formatDayRange(days.startsOn, days.endsOn) }),
        message: t('closures.preview.sureHint'),
        confirmLabel: t('closures.preview.confirm'),
        danger: true,
      });
      if (isSure) return close.mutateAsync({ ...days, extendsPasses });
    },
    onSaved: (outcome) => {
      if (!outcome) return;
      nav.back();
      report(outcome, t('closures.preview.done'));
    },
  });
  const values = useWatch({ control: form.control });
  const preview = previewOf(values);
  return (
    <FormPage
      title={t('closures.add')}
      form={form}
      submitLabel={t(preview ? 'closures.preview.confirm' : 'closures.form.preview')}
    >
      <FieldRow hasDate>
        <DateField form={form} name="startsOn" label={t('closures.form.startsOn')} min={today} />
        <DateField
          form={form}
          name="endsOn"
          label={t('closures.form.endsOn')}
          min={values.startsOn ?? today}
        />
      </FieldRow>
      <SwitchField
        form={form}
        name="extendsPasses"
        label={t('closures.form.extendsPasses')}
        hint={t('closures.form.extendsHint')}
      />
      {preview && <Preview preview={preview} extendsPasses={!!values.extendsPasses} />}
    </FormPage>
  );
}

import { addDays, type Day } from '@facility/domain/calendar';
import { defaultStart } from '@facility/domain/payRules/templates';
import { WITHHOLDING_KINDS, type Withholding } from '@facility/domain/settlement/withholding';
import { hasLeft } from '@facility/domain/staff';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetWithholding, type PayTerms } from '../../api/payRules';
import { useSetLastDay } from '../../api/staff';
import { Text } from '../../components';
import { ChoiceField, DateField, FormDialog, PercentField, useForm } from '../../forms';
import { formatDay } from '../../locales';
import { useFacility } from '../../session';

interface TermsDialogProps {
  terms: PayTerms;
  onClose: () => void;
}

export function WithholdingDialog({ terms, onClose }: TermsDialogProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const save = useSetWithholding(terms.instructorId);
  const form = useForm<{ withholding: Withholding }>({
    defaults: { withholding: terms.withholding },
    onSubmit: ({ withholding }) => save.mutateAsync(withholding),
    onSaved: onClose,
  });
  const kind = useWatch({ control: form.control, name: 'withholding.kind' });
  const kinds = WITHHOLDING_KINDS.filter(
    (each) => each !== 'koreanFreelancer' || currency === 'KRW' || each === kind,
  );
  return (
    <FormDialog form={form} title={t('staff.withholding.title')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="withholding.kind"
        label={t('staff.withholding.method')}
        hint={kind === 'koreanFreelancer' ? t('staff.withholding.koreanHint') : undefined}
        options={kinds.map((value) => ({ value, label: t(`staff.withholding.${value}`) }))}
      />
      {kind === 'percent' && (
        <PercentField form={form} name="withholding.pct" label={t('staff.withholding.pct')} />
      )}
      <Text variant="small" color="muted">
        {t('staff.withholding.scope')}
      </Text>
    </FormDialog>
  );
}

export function LastDayDialog({ terms, onClose }: TermsDialogProps): ReactNode {
  const { t } = useTranslation();
  const save = useSetLastDay(terms.instructorId);
  const isSet = terms.lastDay !== null;
  const { today } = useFacility();
  const awayFrom = terms.lastDay && hasLeft(terms.lastDay, today) ? addDays(terms.lastDay, 1) : undefined;
  const form = useForm<{ lastDay: Day | null; backOn: Day }>({
    defaults: { lastDay: terms.lastDay, backOn: null },
    onSubmit: ({ lastDay, backOn }) =>
      save.mutateAsync(awayFrom && !lastDay ? { lastDay, backOn } : { lastDay }),
    onSaved: onClose,
  });
  const isCleared = !useWatch({ control: form.control, name: 'lastDay' });
  return (
    <FormDialog
      form={form}
      title={t('staff.lastDay.title')}
      submitLabel={t('staff.lastDay.submit')}
      onClose={onClose}
    >
      <Text color="muted">{t('staff.lastDay.effects')}</Text>
      <DateField
        form={form}
        name="lastDay"
        optional={isSet}
        label={t('staff.lastDay.field')}
        hint={isSet ? t('staff.lastDay.clearHint') : undefined}
      />
      {awayFrom && isCleared && (
        <DateField
          form={form}
          name="backOn"
          label={t('staff.lastDay.backOn')}
          hint={t('staff.lastDay.backOnHint', { day: formatDay(defaultStart(terms, awayFrom)) })}
        />
      )}
    </FormDialog>
  );
}

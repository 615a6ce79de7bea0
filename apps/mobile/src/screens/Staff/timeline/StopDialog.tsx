import { lastDayOf, monthOf, type Day } from '@facility/domain/calendar';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { firstDayOfRule, type Rate, type Timeline } from '@facility/domain/payRules/timeline';
import { finalEnd } from '@facility/domain/payRules/timelineSteps';
import { judgesWholeMonth } from '@facility/domain/settlement/payRule';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PayTerms } from '../../../api/payRules';
import { Text, toast } from '../../../components';
import { DateField, FormDialog, useForm } from '../../../forms';
import { useFacility } from '../../../session';
import { EditPreview } from '../editor/EditPreview';
import { useEditing } from '../editor/useEditing';

export interface Stop {
  type: 'end' | 'remove';
  /** One change. Without it, the whole rule. */
  rate?: Rate;
}

interface StopDialogProps extends Stop {
  terms: PayTerms;
  timeline: Timeline;
  onClose: () => void;
  onSaved: (terms: PayTerms) => void;
}

/** Ends or deletes a rule, or one of its changes. */
export function StopDialog({ terms, timeline, rate, type, onClose, onSaved }: StopDialogProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const editing = useEditing(terms);
  const startsOn = rate?.terms.startsOn ?? firstDayOfRule(timeline) ?? today;
  const endsOn = rate ? rate.terms.endsOn : finalEnd(timeline);
  const ruleIds = rate?.ids ?? [timeline.id];
  const editOf = (end: Day | null): RuleEdit =>
    type === 'end' ? { type, ruleIds, endsOn: end ?? undefined } : { type, ruleIds };
  const form = useForm<{ endsOn: Day | null }, PayTerms>({
    defaults: { endsOn: endsOn ?? lastDayOf(monthOf(startsOn > today ? startsOn : today)) },
    onSubmit: (values) => editing.save(editOf(values.endsOn)),
    onSaved: (saved) => {
      toast(t('staff.rule.saved'));
      onSaved(saved);
    },
  });
  const typedEnd = useWatch({ control: form.control, name: 'endsOn' });
  const subject = rate ? 'change' : 'rule';
  const action = type === 'end' && endsOn ? 'moveEnd' : type;
  const isMonthly = (rate ? [rate] : timeline.rates).some((each) => judgesWholeMonth(each.terms.kind));
  const hints = [isMonthly && t('staff.rule.wholeMonth'), endsOn && t(`payTimeline.${subject}.blankEnd`)];
  return (
    <FormDialog
      form={form}
      title={t(`payTimeline.${subject}.${action}`)}
      danger={type === 'remove'}
      submitLabel={t(type === 'end' ? 'payTimeline.saveEnd' : `payTimeline.${subject}.removeSubmit`)}
      onClose={onClose}
    >
      {type === 'end' ? (
        <DateField
          form={form}
          name="endsOn"
          optional={!!endsOn}
          min={startsOn}
          label={t('staff.rule.endsOn')}
          hint={hints.filter(Boolean).join(' ')}
        />
      ) : (
        <Text color="muted">{t('payTimeline.removeMessage')}</Text>
      )}
      <EditPreview edit={editOf(typedEnd)} editing={editing} clearRefusal={form.clearErrors} />
    </FormDialog>
  );
}

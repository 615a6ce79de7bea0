import { lastDayOf, monthOf, type Day } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { judgesWholeMonth } from '@facility/domain/settlement/payRule';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditPayRules, type PayTerms } from '../../api/payRules';
import { Banner, Dialog, PanelRow, Stack, Text, toast } from '../../components';
import { DateField, FormDialog, useForm } from '../../forms';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { EditPreview, usePreviewMonth } from './editor/EditPreview';
import { idsOf, periodOf, useSentence, viewedMonth, type SavedStack } from './stacks';

interface RuleDialogProps {
  terms: PayTerms;
  stack: SavedStack;
  month?: string;
  onClose: () => void;
}

function RuleSummary({ terms, stack }: Pick<RuleDialogProps, 'terms' | 'stack'>): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="subheading">{useSentence(terms.classTypes)(stack)}</Text>
      <Text variant="small" color="muted">
        {periodOf(stack.terms)}
      </Text>
    </Stack>
  );
}

function StopDialog({
  terms,
  stack,
  month,
  onClose,
  type,
}: RuleDialogProps & { type: 'end' | 'remove' }): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const save = useEditPayRules(terms);
  const previewMonth = usePreviewMonth(terms, viewedMonth(month));
  const { kind, startsOn, endsOn } = stack.terms;
  const ruleIds = idsOf(stack);
  const editOf = (end: Day | null): RuleEdit =>
    type === 'end' ? { type, ruleIds, endsOn: end ?? undefined } : { type, ruleIds };
  const form = useForm<{ endsOn: Day | null }>({
    defaults: { endsOn: endsOn ?? lastDayOf(monthOf(startsOn > today ? startsOn : today)) },
    onSubmit: (values) => save.mutateAsync(editOf(values.endsOn)),
    onSaved: () => {
      toast(t('staff.rule.saved'));
      onClose();
    },
  });
  const typedEnd = useWatch({ control: form.control, name: 'endsOn' });
  const hints = [judgesWholeMonth(kind) && t('staff.rule.wholeMonth'), endsOn && t('staff.actions.blankEnd')];
  return (
    <FormDialog
      form={form}
      title={t(type === 'end' && endsOn ? 'staff.actions.moveEnd' : `staff.actions.${type}`)}
      danger={type === 'remove'}
      submitLabel={t(`staff.actions.${type}Submit`)}
      onClose={onClose}
    >
      <RuleSummary terms={terms} stack={stack} />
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
        <Text color="muted">{t('staff.actions.removeMessage')}</Text>
      )}
      <EditPreview terms={terms} edit={editOf(typedEnd)} {...previewMonth} />
    </FormDialog>
  );
}

/** What can be done to one rule. */
export function RuleActionsDialog(props: RuleDialogProps): ReactNode {
  const { terms, stack, month, onClose } = props;
  const { t } = useTranslation();
  const nav = useNav();
  const [stopping, setStopping] = useState<'end' | 'remove'>();
  const { kind, startsOn, endsOn } = stack.terms;
  const locked = isLocked(terms, startsOn);
  const end = endsOn ? 'moveEnd' : 'end';

  function edit(mode: 'change' | 'correct'): void {
    onClose();
    nav.go('PayRule', { instructorId: terms.instructorId, month, [mode]: idsOf(stack)[0] });
  }

  if (stopping) return <StopDialog {...props} type={stopping} />;
  return (
    <Dialog title={t(`staff.kinds.${kind}.name`)} onClose={onClose}>
      <RuleSummary terms={terms} stack={stack} />
      <Stack gap="none">
        <PanelRow
          icon="trendUp"
          label={t('staff.actions.change')}
          detail={t('staff.actions.changeHint')}
          onPress={() => edit('change')}
        />
        <PanelRow
          icon="calendar"
          label={t(`staff.actions.${end}`)}
          detail={t(`staff.actions.${end}Hint`)}
          onPress={() => setStopping('end')}
        />
        <PanelRow
          icon="edit"
          disabled={locked}
          label={t('staff.actions.correct')}
          detail={t('staff.actions.correctHint')}
          onPress={() => edit('correct')}
        />
        <PanelRow
          danger
          icon="delete"
          disabled={locked}
          label={t('staff.actions.remove')}
          detail={t('staff.actions.removeHint')}
          onPress={() => setStopping('remove')}
        />
      </Stack>
      {locked && <Banner tone="neutral" icon="lock" message={t('staff.actions.locked')} />}
    </Dialog>
  );
}

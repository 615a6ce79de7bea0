import { editFromForm, SERIES_SCOPES, type SessionTerms } from '@facility/domain/sessions/edit';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasCode, messageOf } from '../../api';
import type { ClassType } from '../../api/catalog';
import {
  useEditSession,
  type ScheduleOutcome,
  type SessionDetail,
  type SessionEdit,
} from '../../api/schedule';
import { Banner, confirm } from '../../components';
import { ChoiceField, FormPage, useForm } from '../../forms';
import { useNav } from '../../navigation';
import { SessionFields, shownTerms, type SessionValues } from './SessionFields';
import { useOutcomeReport } from './useOutcomeReport';

function sessionTermsOf(session: SessionDetail): SessionTerms {
  const { classType, instructor, assistants, spaceId, day, startTime, minutes, capacity } = session;
  return {
    classTypeId: classType.id,
    instructorId: instructor?.id ?? null,
    assistantIds: assistants.map(({ id }) => id),
    spaceId,
    day,
    startTime,
    minutes,
    capacity,
  };
}

/** The refusals that the operator can overrule, each with the field that does so. */
const QUESTIONS = [
  { code: 'movesIntoPast', consent: 'intoPast' },
  { code: 'passesDoNotCover', consent: 'cancelUncovered' },
] as const;

export function EditSessionForm({
  session,
  classTypes,
}: {
  session: SessionDetail;
  classTypes: ClassType[];
}): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const edit = useEditSession(session.id);
  const report = useOutcomeReport();
  // As it was when the form opened: what a colleague saves meanwhile is not this user's change.
  const [saved] = useState(() => sessionTermsOf(session));

  async function save(changes: SessionEdit): Promise<ScheduleOutcome> {
    try {
      return await edit.mutateAsync(changes);
    } catch (error) {
      const question = QUESTIONS.find(({ code }) => hasCode(error, code));
      if (!question) throw error;
      const isSure = await confirm({
        title: t(`schedule.form.${question.consent}.title`),
        message: messageOf(error),
        confirmLabel: t(`schedule.form.${question.consent}.confirm`),
        cancelLabel: t('common.back'),
        danger: true,
      });
      if (!isSure) throw error;
      return save({ ...changes, [question.consent]: true });
    }
  }

  const form = useForm<SessionValues, ScheduleOutcome>({
    defaults: { ...saved, scope: 'one' },
    onSubmit: ({ scope = 'one', ...terms }) =>
      save({ ...editFromForm(saved, shownTerms(classTypes, terms), scope), scope }),
    onSaved: (outcome) => {
      nav.back();
      report(outcome, t('schedule.form.changed', { count: outcome.sessions }));
    },
  });
  const isFollowing = useWatch({ control: form.control, name: 'scope' }) === 'following';
  return (
    <FormPage title={t('schedule.form.edit')} form={form}>
      {session.following > 0 && (
        <ChoiceField
          form={form}
          name="scope"
          label={t('schedule.form.scope')}
          options={SERIES_SCOPES.map((value) => ({
            value,
            label: t(`schedule.scope.${value}`),
          }))}
          hint={isFollowing ? t('schedule.form.followingHint', { count: session.following }) : undefined}
        />
      )}
      <SessionFields form={form} classTypes={classTypes} saved={saved} />
      {(session.bookedCount > 0 || isFollowing) && (
        <Banner tone="neutral" message={t('schedule.form.membersTold')} />
      )}
    </FormPage>
  );
}

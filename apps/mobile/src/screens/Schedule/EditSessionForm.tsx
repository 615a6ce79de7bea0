import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api';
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
import { isSpace, SessionFields, type SessionTerms, type SessionValues } from './SessionFields';
import { useOutcomeReport } from './useOutcomeReport';

function sessionTermsOf(session: SessionDetail): SessionTerms {
  const { classType, instructor, spaceId, day, startTime, minutes, capacity } = session;
  return {
    classTypeId: classType.id,
    instructorId: instructor?.id ?? null,
    spaceId,
    day,
    startTime,
    minutes,
    capacity,
  };
}

/** Only what was changed is sent, so the later sessions of a series keep their own differences. */
const changesFrom = (before: SessionTerms, after: SessionTerms): SessionEdit =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== before[name as keyof SessionTerms]),
  );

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

  async function save({ scope, ...terms }: SessionValues): Promise<ScheduleOutcome> {
    const instructorId = isSpace(classTypes, terms.classTypeId) ? null : terms.instructorId;
    const changes = { ...changesFrom(saved, { ...terms, instructorId }), scope };
    try {
      return await edit.mutateAsync(changes);
    } catch (error) {
      if (!hasCode(error, 'passesDoNotCover')) throw error;
      const isSure = await confirm({
        title: t('schedule.form.uncoveredTitle'),
        message: error.message,
        confirmLabel: t('schedule.form.uncoveredConfirm'),
        cancelLabel: t('common.back'),
        danger: true,
      });
      if (!isSure) throw error;
      return edit.mutateAsync({ ...changes, cancelUncovered: true });
    }
  }

  const form = useForm<SessionValues, ScheduleOutcome>({
    defaults: { ...saved, scope: 'one' },
    onSubmit: save,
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
          options={(['one', 'following'] as const).map((value) => ({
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

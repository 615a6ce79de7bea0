import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode, messageOf } from '../../api';
import type { MemberName } from '../../api/members';
import { useMarkAllAttended } from '../../api/roster';
import { useAddToRoster, type SessionDetail } from '../../api/schedule';
import { Banner, Button, confirm, Inline, Section, Text, toast, toastError } from '../../components';
import { useManages, useViewer } from '../../session';
import { MemberPicker } from '../Members/MemberPicker';
import { RosterRow } from './RosterRow';
import { canChangeRoster } from './sessionFacts';
import { WalkInDialog, type Arrival } from './WalkInDialog';

function MarkAll({ session }: { session: SessionDetail }): ReactNode {
  const { t } = useTranslation();
  const marking = useMarkAllAttended(session.id);
  const bookingIds = session.roster.filter(({ unmarked }) => unmarked).map(({ bookingId }) => bookingId);
  if (!session.checkInOpened || bookingIds.length < 2) return null;
  const label = t('members.roster.markAll');

  async function markAll(): Promise<void> {
    const message = t('members.roster.markAllMessage', { count: bookingIds.length });
    if (!(await confirm({ title: label, message, confirmLabel: label }))) return;
    await marking
      .mutateAsync(bookingIds)
      .then(({ marked }) => toast(t('members.roster.marked', { count: marked })), toastError);
  }

  return <Button grow icon="checkCircle" label={label} busy={marking.isPending} onPress={markAll} />;
}

export function Roster({ session }: { session: SessionDetail }): ReactNode {
  const { t } = useTranslation();
  const adding = useAddToRoster(session.id);
  const [picking, setPicking] = useState(false);
  const [arrival, setArrival] = useState<Arrival>();
  const { roster, bookedCount, capacity } = session;
  const canChange = canChangeRoster(session);
  const canSell = useViewer().role === 'operator';
  const manages = useManages();
  const isFull = session.status === 'full';

  function add(member: MemberName): void {
    setPicking(false);
    adding.mutate(member.id, {
      onError(error) {
        if (!canSell || !hasCode(error, 'noUsablePass')) return;
        adding.reset();
        setArrival({ member });
      },
    });
  }

  function addNew(typed: string): void {
    setPicking(false);
    adding.reset();
    setArrival({ typed });
  }

  return (
    <Section title={t('schedule.roster.title')} aside={t('schedule.seats', { bookedCount, capacity })}>
      {canChange && (
        <Inline wrap>
          <Button
            grow
            icon="personAdd"
            label={t('schedule.roster.add')}
            busy={adding.isPending}
            disabled={isFull}
            onPress={() => setPicking(true)}
          />
          <MarkAll session={session} />
        </Inline>
      )}
      {canChange && isFull && (
        <Text variant="small" color="muted">
          {t(manages ? 'schedule.roster.fullHint' : 'members.roster.full')}
        </Text>
      )}
      {adding.error && <Banner tone="danger" message={messageOf(adding.error)} />}
      {roster.length === 0 && <Text color="muted">{t('schedule.roster.empty')}</Text>}
      {roster.map((entry) => (
        <RosterRow key={entry.bookingId} session={session} entry={entry} />
      ))}
      {picking && (
        <MemberPicker
          title={t('schedule.roster.add')}
          exceptIds={roster.map(({ memberId }) => memberId)}
          onClose={() => setPicking(false)}
          onPick={add}
          onAdd={canSell ? addNew : undefined}
        />
      )}
      {arrival && <WalkInDialog session={session} arrival={arrival} onClose={() => setArrival(undefined)} />}
    </Section>
  );
}

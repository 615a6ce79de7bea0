import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { useAddToRoster, type SessionDetail } from '../../api/schedule';
import { Banner, Button, Section, Text } from '../../components';
import { MemberPicker } from '../Members/MemberPicker';
import { RosterRow } from './RosterRow';
import { canChangeRoster } from './sessionFacts';

export function Roster({ session }: { session: SessionDetail }): ReactNode {
  const { t } = useTranslation();
  const adding = useAddToRoster(session.id);
  const [picking, setPicking] = useState(false);
  const { roster, bookedCount, capacity } = session;
  const canChange = canChangeRoster(session);
  const isFull = session.status === 'full';
  return (
    <Section title={t('schedule.roster.title')} aside={t('schedule.seats', { bookedCount, capacity })}>
      {roster.length === 0 && <Text color="muted">{t('schedule.roster.empty')}</Text>}
      {roster.map((entry) => (
        <RosterRow key={entry.bookingId} session={session} entry={entry} />
      ))}
      {adding.error && <Banner tone="danger" message={messageOf(adding.error)} />}
      {canChange && (
        <Button
          icon="personAdd"
          label={t('schedule.roster.add')}
          busy={adding.isPending}
          disabled={isFull}
          onPress={() => setPicking(true)}
        />
      )}
      {canChange && isFull && (
        <Text variant="small" color="muted">
          {t('schedule.roster.fullHint')}
        </Text>
      )}
      {picking && (
        <MemberPicker
          title={t('schedule.roster.add')}
          exceptIds={roster.map(({ memberId }) => memberId)}
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setPicking(false);
            adding.mutate(id);
          }}
        />
      )}
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import type { SessionDetail } from '../../api/schedule';
import { useQueue, type Queue } from '../../api/waitlist';
import { Avatar, Banner, Row, Section, Text, type PillProps } from '../../components';
import { useNav } from '../../navigation';
import { useFacility, useViewer } from '../../session';

function PersonRow({ person, pill }: { person: Queue['waiting'][number]; pill?: PillProps }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const canOpen = useViewer().role === 'operator' && person.name !== null;
  const name = person.name ?? t('schedule.roster.deleted');
  return (
    <Row
      title={name}
      leading={<Avatar name={name} />}
      facts={[person.passName]}
      pill={pill}
      onPress={canOpen ? () => nav.go('MemberDetail', { memberId: person.memberId }) : undefined}
    />
  );
}

/** Under the roster: who waits for a seat, and who has given theirs up. */
export function SessionQueue({ session }: { session: SessionDetail }): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useQueue(useFacility().facilityId, session.id);
  if (!data) return error && <Banner tone="danger" message={messageOf(error)} />;
  const { waiting, cannotCome } = data;
  return (
    <>
      {waiting.length > 0 && (
        <Section title={t('waitlist.title')} aside={t('waitlist.waiting', { count: waiting.length })}>
          {waiting.map((person, index) => (
            <PersonRow
              key={person.id}
              person={person}
              pill={{ label: t('waitlist.position', { position: index + 1 }), tone: 'warning' }}
            />
          ))}
          <Text variant="small" color="muted">
            {t('waitlist.waitingNote')}
          </Text>
        </Section>
      )}
      {cannotCome.length > 0 && (
        <Section title={t('waitlist.cannotCome')}>
          {cannotCome.map((person) => (
            <PersonRow key={person.id} person={person} />
          ))}
          <Text variant="small" color="muted">
            {t('waitlist.cannotComeNote')}
          </Text>
        </Section>
      )}
    </>
  );
}

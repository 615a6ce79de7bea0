import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberActivity } from '../../api/activity';
import { Loaded, Panel, Section, ShowMore, Text } from '../../components';
import { formatDatedTime } from '../../locales';
import { ActivityLine } from '../Memberships/ActivityLine';

export function MemberTimeline({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useMemberActivity(memberId);
  return (
    <Section title={t('activity.title')}>
      <Loaded quiet query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <Text color="muted">{t('activity.none')}</Text>
          ) : (
            <Panel>
              {entries.map((entry) => (
                <ActivityLine key={entry.id} entry={entry} when={formatDatedTime(entry)} />
              ))}
            </Panel>
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </Section>
  );
}

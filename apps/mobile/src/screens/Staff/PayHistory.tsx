import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayHistory } from '../../api/payRules';
import { Loaded, Panel, Section, ShowMore, Stack, Text } from '../../components';
import { formatDatedTime, joinFacts } from '../../locales';
import { space } from '../../theme';

export function PayHistory({ instructorId }: { instructorId: string }): ReactNode {
  const { t } = useTranslation();
  const history = usePayHistory(instructorId);
  return (
    <Section title={t('staff.pay.history')}>
      <Loaded quiet query={history}>
        {(changes) =>
          changes.length === 0 ? (
            <Text color="muted">{t('staff.pay.noHistory')}</Text>
          ) : (
            <Panel>
              {changes.map(({ id, summary, authorName, day, time }) => (
                <Stack key={id} gap="xs" style={{ paddingVertical: space.md }}>
                  <Text>{summary}</Text>
                  <Text variant="small" color="muted">
                    {joinFacts([authorName ?? t('staff.pay.unnamed'), formatDatedTime({ day, time })])}
                  </Text>
                </Stack>
              ))}
            </Panel>
          )
        }
      </Loaded>
      <ShowMore query={history} />
    </Section>
  );
}

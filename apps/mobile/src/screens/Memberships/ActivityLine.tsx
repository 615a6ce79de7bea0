import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ActivityEntry } from '../../api/activity';
import { Inline, Pill, Stack, Text } from '../../components';
import { joinFacts } from '../../locales';
import { space } from '../../theme';

function whoDidIt({ by, authorName }: ActivityEntry): string | null {
  if (by === 'staff' && authorName) return t('activity.by.named', { name: authorName });
  return by && t(`activity.by.${by}`);
}

/** One step: what was done, when, by whom, and what it did to the pass's balance. */
export function ActivityLine({ entry, when }: { entry: ActivityEntry; when: string }): ReactNode {
  const { summary, sessions } = entry;
  const isTaken = sessions < 0;
  return (
    <Stack gap="xs" style={styles.line}>
      <Text>{summary}</Text>
      <Inline>
        <Stack grow>
          <Text variant="small" color="muted">
            {joinFacts([when, whoDidIt(entry)])}
          </Text>
        </Stack>
        {sessions !== 0 && (
          <Pill
            label={t(isTaken ? 'activity.taken' : 'activity.given', { count: Math.abs(sessions) })}
            tone={isTaken ? 'neutral' : 'success'}
          />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.md } });

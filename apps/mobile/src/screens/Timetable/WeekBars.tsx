import { minutesOf, type WeeklyBlock } from '@facility/domain/calendar';
import { mergeBlocks } from '@facility/domain/slots';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, Panel, Stack, Text } from '../../components';
import { formatTimeRange, formatWeekday, WEEKDAYS } from '../../locales';
import { corner, useTheme } from '../../theme';

/** A line for each weekday, with its hours in words and drawn on one scale. */
export function WeekBars({ blocks }: { blocks: readonly WeeklyBlock[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const merged = mergeBlocks(blocks);
  const first = Math.min(minutesOf('06:00'), ...merged.map(({ start }) => minutesOf(start)));
  const last = Math.max(minutesOf('22:00'), ...merged.map(({ end }) => minutesOf(end)));
  const share = (minutes: number) => `${(100 * minutes) / (last - first)}%` as const;
  return (
    <Panel padded>
      {WEEKDAYS.map((weekday) => {
        const hours = merged.filter((block) => block.weekday === weekday);
        return (
          <Stack key={weekday} gap="xs">
            <Inline spread>
              <Text variant="label">{formatWeekday(weekday, 'short')}</Text>
              <Text variant="small" color="muted" align="right" style={styles.hours}>
                {hours.map(({ start, end }) => formatTimeRange(start, end)).join(', ') || t('timetable.off')}
              </Text>
            </Inline>
            <View style={[styles.track, { backgroundColor: colors.sunken }]}>
              {hours.map(({ start, end }) => (
                <View
                  key={start}
                  style={[
                    styles.track,
                    styles.bar,
                    {
                      backgroundColor: colors.accent,
                      left: share(minutesOf(start) - first),
                      width: share(minutesOf(end) - minutesOf(start)),
                    },
                  ]}
                />
              ))}
            </View>
          </Stack>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  hours: { flex: 1 },
  track: { height: 8, borderRadius: corner.round },
  bar: { position: 'absolute' },
});

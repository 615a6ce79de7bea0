import { includesDay } from '@facility/domain/payRules/spans';
import { chaptersOf, type Chapter } from '@facility/domain/payRules/story';
import type { Rate, Timeline } from '@facility/domain/payRules/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PayTerms } from '../../../api/payRules';
import { Row, Stack, Text, type PillProps } from '../../../components';
import { formatDay } from '../../../locales';
import { useFacility } from '../../../session';
import { space, useTheme } from '../../../theme';
import { periodOf, useSentence } from '../stacks';

const DOT = 12;

/** The line down the left edge, with a dot where each chapter starts. */
function Rail({ isToday, isFirst, isLast }: Record<'isToday' | 'isFirst' | 'isLast', boolean>): ReactNode {
  const { colors } = useTheme();
  const line = (shows: boolean) => [styles.line, shows && { backgroundColor: colors.muted }];
  const ink = isToday ? colors.accent : colors.muted;
  return (
    <View aria-hidden style={styles.rail}>
      <View style={line(!isFirst)} />
      <View style={[styles.dot, { borderColor: ink }, isToday && { backgroundColor: ink }]} />
      <View style={line(!isLast)} />
    </View>
  );
}

interface ChaptersProps {
  terms: PayTerms;
  timeline: Timeline;
  onRate?: (rate: Rate) => void;
}

/** What a rule pays from its first day on, the days with no pay included. */
export function Chapters({ terms, timeline, onRate }: ChaptersProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const sentenceOf = useSentence(terms);
  const chapters = chaptersOf(timeline, terms);

  function pillOf(chapter: Chapter): PillProps | undefined {
    if (chapter.state === 'onHold') return { label: t('staff.pay.onHold') };
    return includesDay(chapter, today) ? { label: t('common.today'), tone: 'accent' } : undefined;
  }

  function cardOf(chapter: Chapter): ReactNode {
    if (!chapter.rate) {
      return (
        <Stack gap="none" style={styles.unpaid}>
          <Text color="muted">{t(`payTimeline.${chapter.state}`)}</Text>
          <Text variant="small" color="muted">
            {periodOf(chapter)}
          </Text>
        </Stack>
      );
    }
    const { rate, startsOn } = chapter;
    const { paidFrom } = rate;
    return (
      <Row
        title={sentenceOf(rate)}
        facts={[
          periodOf(chapter),
          paidFrom && startsOn < paidFrom && t('payTimeline.backPaid', { day: formatDay(paidFrom) }),
        ]}
        pill={pillOf(chapter)}
        onPress={onRate && (() => onRate(rate))}
      />
    );
  }

  return (
    <View role="list" aria-label={t('payTimeline.title')}>
      {chapters.map((chapter, position) => (
        <View key={chapter.startsOn} role="listitem" style={styles.chapter}>
          <Rail
            isToday={includesDay(chapter, today)}
            isFirst={position === 0}
            isLast={position === chapters.length - 1}
          />
          <View style={styles.card}>{cardOf(chapter)}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chapter: { flexDirection: 'row', gap: space.md },
  rail: { width: DOT, alignItems: 'center' },
  line: { flex: 1, width: 1 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
  card: { flex: 1, paddingVertical: space.xs },
  unpaid: { paddingVertical: space.sm, paddingHorizontal: space.lg },
});

import { clockTimeOf, minutesOf, type WeeklyBlock } from '@facility/domain/calendar';
import { commonBlocks, hasPossibleEnd, passesMidnight } from '@facility/domain/slots';
import { parseClockTime } from '@facility/domain/typed/times';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Inline, Input, Panel, Stack, Text } from '../components';
import { formatTime, formatWeekday, WEEKDAYS } from '../locales';
import { size, space } from '../theme';
import { timeInputMode } from './dateFields';
import { Field, FieldNote } from './Field';
import { tryParse } from './ParsedField';
import { useField, type FieldProps } from './useField';

type Edge = 'start' | 'end';

const readTime = (block: WeeklyBlock, edge: Edge) =>
  tryParse(block[edge], (text) => parseClockTime(text, edge));

/** Times that can be read become HH:mm, and the others stay as typed. */
const tidied = (block: WeeklyBlock): WeeklyBlock => ({
  weekday: block.weekday,
  start: readTime(block, 'start').value ?? block.start,
  end: readTime(block, 'end').value ?? block.end,
});

const isWhole = (block: WeeklyBlock): boolean =>
  readTime(block, 'start').value !== null && readTime(block, 'end').value !== null && hasPossibleEnd(block);

function problemWith(block: WeeklyBlock, all: WeeklyBlock[]): string | undefined {
  const unread = [readTime(block, 'start'), readTime(block, 'end')].find(({ value }) => value === null);
  if (unread) return unread.problem ?? t('forms.required');
  if (!hasPossibleEnd(block)) return t('forms.blocks.backwards');
  const earlier = all.slice(0, all.indexOf(block)).filter(isWhole);
  return commonBlocks([block], earlier).length > 0 ? t('forms.blocks.overlap') : undefined;
}

/** An hour after the day's last block, or else the hours last entered for another day. */
function nextBlock(blocks: WeeklyBlock[], weekday: number): WeeklyBlock {
  const last = blocks.filter((block) => block.weekday === weekday).at(-1);
  if (!last) return { start: '09:00', end: '18:00', ...blocks.at(-1), weekday };
  const start = Math.min(minutesOf(readTime(last, 'end').value ?? '17:00') + 60, 23 * 60);
  return { weekday, start: clockTimeOf(start), end: clockTimeOf(Math.min(start + 120, 24 * 60)) };
}

/** Opening hours or availability, as `WeeklyBlock[]`. */
export function WeeklyBlocksField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { label, hint, optional } = props;
  const [typing, setTyping] = useState<{ index: number; edge: Edge; text: string }>();
  const { value, error, change } = useField<WeeklyBlock[], Values>(props, (all) => {
    if (!all?.length) return !optional && t('forms.blocks.empty');
    const faulty = all.find((block) => problemWith(block, all));
    return faulty && t('forms.blocks.fix', { weekday: formatWeekday(faulty.weekday) });
  });
  const blocks = value ?? [];
  const firstDay = WEEKDAYS.find((weekday) => blocks.some((block) => block.weekday === weekday));

  function replace(next: WeeklyBlock[]): void {
    setTyping(undefined);
    change(next);
  }

  function timeInput(block: WeeklyBlock, edge: Edge): ReactNode {
    const index = blocks.indexOf(block);
    const read = readTime(block, edge).value;
    const shown = read ? formatTime(read) : block[edge];
    return (
      <Stack grow style={styles.timeBox}>
        <Input
          label={t(edge === 'start' ? 'forms.blocks.from' : 'forms.blocks.until', {
            weekday: formatWeekday(block.weekday),
          })}
          inputMode={timeInputMode()}
          maxLength={12}
          selectTextOnFocus
          style={styles.digits}
          value={typing?.index === index && typing.edge === edge ? typing.text : shown}
          onBlur={() => setTyping(undefined)}
          onChangeText={(text) => {
            setTyping({ index, edge, text });
            change(blocks.map((other) => (other === block ? tidied({ ...block, [edge]: text }) : other)));
          }}
        />
      </Stack>
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Panel>
        {WEEKDAYS.map((weekday) => {
          const own = blocks.filter((block) => block.weekday === weekday);
          const name = formatWeekday(weekday);
          return (
            <Inline key={weekday} gap="none" top style={styles.day}>
              <Text variant="label" style={styles.name}>
                {formatWeekday(weekday, 'short')}
              </Text>
              <Stack gap="xs" grow>
                {own.length === 0 && (
                  <Text color="muted" style={styles.none}>
                    {t('forms.blocks.none')}
                  </Text>
                )}
                {own.map((block, position) => (
                  <Stack key={position} gap="none">
                    <Inline gap="xs">
                      {timeInput(block, 'start')}
                      <Text color="muted">–</Text>
                      {timeInput(block, 'end')}
                      <IconButton
                        icon="close"
                        color="muted"
                        label={t('forms.blocks.remove', { weekday: name })}
                        onPress={() => replace(blocks.filter((other) => other !== block))}
                      />
                    </Inline>
                    <FieldNote
                      error={error && problemWith(block, blocks)}
                      hint={isWhole(block) && passesMidnight(block) ? t('forms.blocks.nextDay') : undefined}
                    />
                  </Stack>
                ))}
              </Stack>
              <IconButton
                icon="add"
                label={t('forms.blocks.add', { weekday: name })}
                onPress={() => replace([...blocks, nextBlock(blocks, weekday)])}
              />
            </Inline>
          );
        })}
      </Panel>
      {firstDay !== undefined && (
        <Button
          compact
          kind="quiet"
          icon="copy"
          label={t('forms.blocks.copy', { weekday: formatWeekday(firstDay) })}
          onPress={() => {
            const model = blocks.filter((block) => block.weekday === firstDay);
            replace(WEEKDAYS.flatMap((weekday) => model.map((block) => ({ ...block, weekday }))));
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 6, marginRight: -space.md },
  name: { minWidth: size.touch, paddingVertical: 14 },
  none: { paddingVertical: 11 },
  // Takes back the box's padding, which would clip the last digit on a small phone.
  digits: { marginHorizontal: -space.md, textAlign: 'center' },
  timeBox: { maxWidth: 120 },
});

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button, Icon, Inline, Row, Section, Stack, Text } from '../../components';
import { corner, space, useTheme } from '../../theme';
import type { Answer, Desk } from './useDesk';
import { formatTime } from '../../locales';

/** Large enough to read from a step away. */
function Verdict({ ok, title, detail }: { ok: boolean; title: string; detail?: string }): ReactNode {
  const { tones } = useTheme();
  const tone = ok ? 'success' : 'danger';
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title} ${detail ?? ''}`), [title, detail]);
  return (
    <Inline
      role={ok ? 'status' : 'alert'}
      gap="lg"
      style={[styles.verdict, { backgroundColor: tones[tone].ground }]}
    >
      <Icon name={ok ? 'checkCircle' : 'warning'} size={44} color={tone} weight="duotone" />
      <Stack gap="none" grow>
        <Text variant={ok ? 'title' : 'heading'}>{title}</Text>
        {!!detail && <Text>{detail}</Text>}
      </Stack>
    </Inline>
  );
}

/** Holds the answer's place, so that the camera does not jump when one comes. */
export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Inline gap="lg" style={[styles.verdict, { backgroundColor: tones.accent.ground }]}>
      <Icon name="booking" size={44} color="accent" weight="duotone" />
      <Stack gap="none" grow>
        <Text variant="title">{t('checkIn.kiosk.greeting')}</Text>
        <Text>{t('checkIn.kiosk.window')}</Text>
      </Stack>
    </Inline>
  );
}

export function DeskAnswer({ answer, desk }: { answer: Answer; desk: Desk }): ReactNode {
  const { t } = useTranslation();
  if (answer.outcome === 'refused') return <Verdict ok={false} title={answer.message} />;
  if (answer.outcome === 'checkedIn') {
    return (
      <Verdict
        ok
        title={t('checkIn.kiosk.welcome', { name: answer.maskedName })}
        detail={t('checkIn.kiosk.checkedIn', {
          className: answer.className,
          time: formatTime(answer.startTime),
        })}
      />
    );
  }
  return (
    <Section title={t('checkIn.kiosk.choose')}>
      {answer.candidates.map(({ bookingId, maskedName, className, startTime, phoneEnding }) => (
        <Row
          key={bookingId}
          title={maskedName}
          facts={[
            className,
            formatTime(startTime),
            phoneEnding && t('checkIn.kiosk.phoneEnding', { digits: phoneEnding }),
          ]}
          onPress={() => desk.choose(answer, bookingId)}
        />
      ))}
      <Button kind="quiet" label={t('checkIn.kiosk.noneOfThese')} onPress={() => desk.choose(answer)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  verdict: { minHeight: 96, padding: space.lg, borderRadius: corner.panel },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useMemberCode, type MemberCode } from '../../api/checkIn';
import { isRefusal } from '../../api/errors';
import { Banner, Empty, Loaded, Missing, Page, Panel, Stack, Text, type QueryLike } from '../../components';
import { formatRelativeDay, formatTime, joinFacts } from '../../locales';
import type { ScreenProps } from '../../navigation';
import { useToday, useViewer } from '../../session';
import { corner, space } from '../../theme';
import { useIsOlderThan } from './useIsOlderThan';

/** Covers the code's way to the phone, and the moment that it takes to scan. */
const SAFETY_MARGIN = 10_000;

const ENDINGS = {
  attended: { icon: 'checkCircle', tone: 'success' },
  closed: { icon: 'clock', tone: 'warning' },
  cancelled: { icon: 'close', tone: 'neutral' },
} as const;

function CodePicture({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <View accessible role="img" aria-label={t('checkIn.code.picture')} style={styles.paper}>
      <QRCode value={code} size={Math.min(240, width - 120)} />
    </View>
  );
}

function CodeCard(props: { pass: MemberCode; receivedAt: number; query: QueryLike<unknown> }): ReactNode {
  const { pass, receivedAt, query } = props;
  const { state, code } = pass;
  const { t } = useTranslation();
  const today = useToday();
  const hasLapsed = useIsOlderThan(receivedAt, pass.validForMs - SAFETY_MARGIN);
  const isOver = state !== 'early' && state !== 'open';
  return (
    <>
      <Panel padded>
        <Stack gap="none">
          <Text variant="heading" align="center">
            {pass.className}
          </Text>
          <Text color="muted" align="center">
            {joinFacts([formatRelativeDay(pass.day, today), formatTime(pass.startTime), pass.facilityName])}
          </Text>
        </Stack>
        {isOver && (
          <Empty
            {...ENDINGS[state]}
            title={t(`checkIn.code.${state}`)}
            message={t(`checkIn.code.${state}Hint`)}
          />
        )}
        {code && hasLapsed && <Missing query={query} />}
        {code && !hasLapsed && (
          <>
            <CodePicture code={code} />
            <Text variant="small" color="muted" align="center">
              {t('checkIn.code.show')}
            </Text>
          </>
        )}
      </Panel>
      {state === 'early' && (
        <Banner icon="clock" message={t('checkIn.code.opens', { time: formatTime(pass.opensTime) })} />
      )}
    </>
  );
}

export function CheckInCodeScreen({ bookingId }: ScreenProps<'CheckInCode'>): ReactNode {
  const { t } = useTranslation();
  const query = useMemberCode(bookingId);
  const { profile } = useViewer();
  // With no network there is no code, and the keypad is the only way in. The profile is kept on the device.
  const digits = query.data ? query.data.phoneLast4 : profile.phoneLast4;
  const canCheckIn = query.data ? query.data.code !== null : !!query.error && !isRefusal(query.error);
  return (
    <Page title={t('checkIn.code.title')}>
      <Loaded quiet query={query}>
        {(pass) => <CodeCard pass={pass} receivedAt={query.dataUpdatedAt} query={query} />}
      </Loaded>
      {canCheckIn && (
        <Banner
          tone="neutral"
          icon="kiosk"
          message={digits ? t('checkIn.code.keypad', { digits }) : t('checkIn.code.noKeypad')}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // A scanner needs dark on light and a clear margin, whatever the theme.
  paper: { alignSelf: 'center', padding: space.xl, borderRadius: corner.panel, backgroundColor: 'white' },
});

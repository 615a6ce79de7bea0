import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useIsOnline } from '../../api';
import { Banner, Columns, IconButton, Page, Panel, Stack } from '../../components';
import { useIsWide } from '../../theme';
import { CameraPanel } from './CameraPanel';
import { DeskAnswer, Greeting } from './DeskAnswer';
import { KeyCatcher } from './KeyCatcher';
import { Keypad } from './Keypad';
import { useDesk } from './useDesk';

export function FrontDesk({
  facilityName,
  onLeave,
}: {
  facilityName: string;
  onLeave: () => void;
}): ReactNode {
  const { t } = useTranslation();
  // A kiosk that has gone to its lock screen checks nobody in. A browser may refuse, which leaves nothing to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const desk = useDesk();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const answer =
    desk.answers.length > 0 ? (
      <Stack gap="sm">
        {desk.answers.map((each) => (
          <DeskAnswer key={each.id} answer={each} desk={desk} />
        ))}
      </Stack>
    ) : (
      !isOnline && <Banner tone="warning" icon="offline" message={t('common.offline')} />
    );
  return (
    <Page
      wide={isWide}
      title={facilityName}
      subtitle={t('checkIn.kiosk.subtitle')}
      actions={<IconButton icon="lock" color="muted" label={t('checkIn.kiosk.staff')} onPress={onLeave} />}
      // Beside or under the keys and never above them, so that they do not move under the next person's finger.
      footer={
        !isWide &&
        answer && (
          <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight: 280 }}>
            {answer}
          </ScrollView>
        )
      }
    >
      <Columns
        left={
          <Panel padded>
            <Keypad desk={desk} />
          </Panel>
        }
        right={
          <>
            {isWide && (answer || <Greeting />)}
            <CameraPanel onCode={desk.scan} />
          </>
        }
      />
      <KeyCatcher value={desk.entry} onChange={desk.setEntry} onSubmit={desk.submit} />
    </Page>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, IconTile, Inline, Panel, Stack, Text } from '../../components';
import { FeatureControl, FeatureLine, QrCamera, useFeature } from '../../permissions';
import { onSignOut } from '../../session';
import { deviceValue, isOneOf } from '../../storage/deviceValue';

type Facing = 'front' | 'back';

// The wish to scan is stored, never the grant: the system may kill the app while the camera is being allowed.
const storedFacing = deviceValue('kiosk.camera', isOneOf<Facing>(['front', 'back']));
onSignOut(() => storedFacing.clear());

export function CameraPanel({ onCode }: { onCode: (code: string) => boolean }): ReactNode {
  const { t } = useTranslation();
  const feature = useFeature('scanCode');
  const [facing, setFacing] = useState(() => storedFacing.read());
  const [failure, setFailure] = useState<string>();
  if (failure !== undefined && !feature.isOn) setFailure(undefined);

  function aim(next: Facing | undefined): void {
    if (next) storedFacing.write(next);
    else storedFacing.clear();
    setFacing(next);
    setFailure(undefined);
  }

  const scanning =
    facing &&
    (failure === undefined ? (
      <>
        <QrCamera facing={facing} onCode={onCode} onFailed={setFailure} />
        <FeatureLine words={t('checkIn.kiosk.aim')}>
          <Inline gap="none">
            <IconButton
              icon="refresh"
              label={t('checkIn.kiosk.flipCamera')}
              onPress={() => aim(facing === 'front' ? 'back' : 'front')}
            />
            <IconButton icon="close" label={t('checkIn.kiosk.stopCamera')} onPress={() => aim(undefined)} />
          </Inline>
        </FeatureLine>
      </>
    ) : (
      <FeatureLine words={`${t('permissions.cameraFailed', { cause: failure })} ${t(feature.fallback)}`}>
        {/* The device may have only the other camera. */}
        <Button
          compact
          label={t('common.retry')}
          onPress={() => aim(facing === 'front' ? 'back' : 'front')}
        />
      </FeatureLine>
    ));

  return (
    <Panel padded>
      <Inline gap="md">
        <IconTile name="qr" size={44} />
        <Stack gap="none" grow>
          <Text variant="subheading">{t('checkIn.kiosk.qrTitle')}</Text>
          <Text variant="small" color="muted">
            {t('checkIn.kiosk.qrHint')}
          </Text>
        </Stack>
      </Inline>
      <FeatureControl feature={feature} onStart={() => aim(facing ?? 'front')} whileOn={scanning} locked />
    </Panel>
  );
}

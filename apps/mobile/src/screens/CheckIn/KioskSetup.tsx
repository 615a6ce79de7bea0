import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { useStartKiosk } from '../../api/checkIn';
import { Banner, Button, Empty, Page, Panel, PanelRow } from '../../components';
import { useFacility } from '../../session';

export function KioskSetup(): ReactNode {
  const { t } = useTranslation();
  const { facilityId, name } = useFacility();
  const start = useStartKiosk(facilityId);
  return (
    <Page
      title={t('checkIn.start.title')}
      footer={
        <>
          {start.error && <Banner tone="danger" message={messageOf(start.error)} />}
          <Button
            kind="main"
            label={t('checkIn.start.action')}
            busy={start.isPending}
            onPress={start.mutate}
          />
        </>
      }
    >
      <Empty
        icon="kiosk"
        title={t('checkIn.start.heading')}
        message={t('checkIn.start.intro', { facility: name })}
      />
      <Panel>
        <PanelRow icon="qr" label={t('checkIn.start.ways')} detail={t('checkIn.start.waysDetail')} />
        <PanelRow icon="camera" label={t('checkIn.start.camera')} detail={t('checkIn.start.cameraDetail')} />
        <PanelRow icon="lock" label={t('checkIn.start.signOut')} detail={t('checkIn.start.signOutDetail')} />
      </Panel>
    </Page>
  );
}

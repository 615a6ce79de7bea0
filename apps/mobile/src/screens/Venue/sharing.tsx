import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { apiUrl } from '../../api/address';
import { IconButton, Panel, PanelRow, toast } from '../../components';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { shareLink } from './shareLink';

/** The link is to the web app, which opens for anyone with nothing to install. */
function useShare(facilityId: string): () => Promise<void> {
  const { t } = useTranslation();
  const link = apiUrl(`/app/facilities/${facilityId}`);
  return () => shareLink(link).catch(() => toast(t('venue.share.failed', { link }), 'danger'));
}

export function ShareButton({ facilityId }: { facilityId: string }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="share" label={t('venue.share.action')} onPress={useShare(facilityId)} />;
}

/** For the operator of a facility that the public can see. */
export function PublicPage(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { facilityId, approval, closed } = useFacility();
  const share = useShare(facilityId);
  if (approval !== 'approved' || closed) return null;
  return (
    <Panel>
      <PanelRow
        icon="discover"
        label={t('venue.share.publicPage')}
        detail={t('venue.share.publicPageHint')}
        onPress={() => nav.go('FacilityDetail', { facilityId })}
      />
      <PanelRow icon="share" label={t('venue.share.action')} onPress={share} />
    </Panel>
  );
}

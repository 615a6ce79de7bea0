import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminList } from '../../api/administration';
import { Panel, PanelRow } from '../../components';
import { useNav } from '../../navigation';

export function AdministrationLink(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const needsDecision = [useAdminList('waiting'), useAdminList('reports')].some(({ data }) => !!data?.length);
  return (
    <Panel>
      <PanelRow
        icon="report"
        label={t('administration.title')}
        dot={needsDecision}
        onPress={() => go('Administration')}
      />
    </Panel>
  );
}

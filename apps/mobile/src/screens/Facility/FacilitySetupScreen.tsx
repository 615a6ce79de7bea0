import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFacilitySetup } from '../../api/facility';
import { Loaded, Page, Panel, PanelRow, Section } from '../../components';
import { joinFacts } from '../../locales';
import { useNav } from '../../navigation';
import { NotForDesk } from '../../navigation/NotForDesk';
import { isAtFrontDesk, useFacility, useViewer } from '../../session';
import { PublicPage } from '../Venue/sharing';
import { NewFacilityScreen } from './NewFacilityScreen';
import { Ownership } from './Ownership';
import { Photos } from './Photos';
import { Standing } from './Standing';

function Overview(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Page title={t('facility.title')} subtitle={useFacility().name}>
      <Loaded query={useFacilitySetup()}>
        {(setup) => (
          <>
            <Standing />
            <Section title={t('facility.about')}>
              <Panel>
                <PanelRow
                  icon="facility"
                  label={t('facility.details')}
                  detail={joinFacts([setup.areaText, setup.timeZone, setup.currency])}
                  onPress={() => nav.go('FacilityProfile')}
                />
                <PanelRow
                  icon="clock"
                  label={t('facility.hours')}
                  detail={t('facility.openDays', {
                    count: new Set(setup.openHours.map(({ weekday }) => weekday)).size,
                  })}
                  onPress={() => nav.go('OpeningHours')}
                />
                <PanelRow
                  icon="shield"
                  label={t('facility.policies')}
                  detail={t('facility.policiesSummary', {
                    hours: setup.cancelWindowHours,
                    fee: setup.refundFeePct,
                  })}
                  onPress={() => nav.go('FacilityPolicies')}
                />
              </Panel>
            </Section>
            <PublicPage />
            <Photos photoIds={setup.photoIds} />
            <Section title={t('facility.running')}>
              <Panel>
                <PanelRow icon="class" label={t('catalog.title')} onPress={() => nav.go('Catalog')} />
                <PanelRow icon="level" label={t('loyalty.levels')} onPress={() => nav.go('Levels')} />
                <PanelRow icon="staff" label={t('staff.title')} onPress={() => nav.go('Staff')} />
              </Panel>
            </Section>
            <Ownership />
          </>
        )}
      </Loaded>
    </Page>
  );
}

export function FacilitySetupScreen(): ReactNode {
  const viewer = useViewer();
  if (isAtFrontDesk(viewer)) return <NotForDesk />;
  return viewer.facility?.isOperator ? <Overview /> : <NewFacilityScreen />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDashboard, WHILE_OPEN, type Dashboard } from '../../api/facility';
import {
  BarChart,
  Columns,
  IconButton,
  Loaded,
  Page,
  Panel,
  PanelRow,
  Pill,
  Section,
  SummaryCard,
  Text,
} from '../../components';
import { formatCount, formatDayWithWeekday, nameOf } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility, useManages, useViewer } from '../../session';
import { useIsWide } from '../../theme';
import { Standing } from '../Facility/Standing';
import { Checklist } from './Checklist';
import { StoppedJobsNotice } from './StoppedJobsScreen';
import { TodaysTill } from './tillParts';
import { TodaysSessions } from './TodaysSessions';

export function useHasOpenInquiries(): boolean {
  return (useDashboard().data?.openInquiries ?? 0) > 0;
}

function MemberCounts({ newMembers, expiringMembers }: Dashboard): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { name } = useViewer().profile;
  return (
    <SummaryCard
      title={name ? t('dashboard.greeting', { name }) : t('dashboard.welcome')}
      aside={
        <Text variant="small" color="onFill">
          {formatDayWithWeekday(useFacility().today)}
        </Text>
      }
      figures={[
        {
          label: t('dashboard.newMembers'),
          value: formatCount(newMembers),
          onPress: () => nav.go('Members', { status: 'new' }),
        },
        {
          label: t('dashboard.expiring'),
          value: formatCount(expiringMembers),
          onPress: () => nav.go('Members', { status: 'expiring' }),
        },
      ]}
    />
  );
}

function FrontDesk({ openInquiries, unreadNotices }: Dashboard): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const manages = useManages();
  return (
    <Panel>
      <PanelRow
        icon="inquiry"
        label={t('dashboard.openInquiries')}
        value={<Pill label={formatCount(openInquiries)} tone={openInquiries > 0 ? 'warning' : 'neutral'} />}
        onPress={() => nav.go('Inquiries')}
      />
      {manages ? (
        <PanelRow
          icon="notice"
          label={t('dashboard.unreadNotices')}
          value={<Pill label={formatCount(unreadNotices)} tone={unreadNotices > 0 ? 'accent' : 'neutral'} />}
          onPress={() => nav.go('Notices')}
        />
      ) : (
        <PanelRow icon="receipt" label={t('sales.balances.title')} onPress={() => nav.go('Balances')} />
      )}
      <PanelRow icon="kiosk" label={t('dashboard.kiosk')} onPress={() => nav.go('Kiosk')} />
    </Panel>
  );
}

function Inflow({ inflow, newMembers }: Dashboard): ReactNode {
  const { t } = useTranslation();
  const title = t('dashboard.inflow');
  return (
    <Section title={title}>
      <Panel padded>
        {newMembers === 0 ? (
          <Text color="muted">{t('dashboard.noInflow')}</Text>
        ) : (
          <BarChart
            label={title}
            bars={inflow.map(({ source, members }) => ({
              label: nameOf('inflowSource', source),
              value: members,
              caption: formatCount(members),
            }))}
          />
        )}
      </Panel>
    </Section>
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { name, closed } = useFacility();
  const isWide = useIsWide();
  const manages = useManages();
  return (
    <Page
      wide
      title={t('dashboard.title')}
      subtitle={name}
      help={t('dashboard.help')}
      actions={
        manages && (
          <IconButton icon="facility" label={t('facility.title')} onPress={() => nav.go('FacilitySetup')} />
        )
      }
    >
      <Standing />
      {manages && <StoppedJobsNotice />}
      <Loaded query={useDashboard(WHILE_OPEN)}>
        {(dashboard) => (
          <Columns
            left={
              <>
                <MemberCounts {...dashboard} />
                {!closed && dashboard.checklist.some(({ done }) => !done) && (
                  <Checklist steps={dashboard.checklist} />
                )}
                <FrontDesk {...dashboard} />
                {isWide && <Inflow {...dashboard} />}
              </>
            }
            right={
              <>
                <TodaysSessions />
                <TodaysTill />
                {!isWide && <Inflow {...dashboard} />}
              </>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

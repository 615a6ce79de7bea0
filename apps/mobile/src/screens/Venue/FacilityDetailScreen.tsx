import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFacilityPage, type FacilityPage } from '../../api/venues';
import {
  Button,
  Columns,
  IconTile,
  Inline,
  Loaded,
  Page,
  Panel,
  Section,
  Text,
  WeeklyHours,
} from '../../components';
import { usableData } from '../../components/states';
import { useNav, type ScreenProps } from '../../navigation';
import { useIsWide } from '../../theme';
import { ReportButton } from '../Administration/actions';
import { OpenSlotsPreview } from '../Booking/OpenSlotsPreview';
import { FacilityNotices, Instructors, Passes } from './facilitySections';
import { Introduction } from './Introduction';
import { Photos } from './Photos';
import { Reviews } from './Reviews';
import { ShareButton } from './sharing';

function Actions({ facility }: { facility: FacilityPage }): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const { id: facilityId, sellsInApp, lowestTicketPrice, currency } = facility;
  const canBuy = sellsInApp && lowestTicketPrice !== null;
  return (
    <>
      <Text variant="small" color="muted" align="center">
        {canBuy
          ? t('venue.ticketFrom', { price: formatMoney(lowestTicketPrice, currency) })
          : t(sellsInApp ? 'venue.noTickets' : 'venue.buyAtDesk')}
      </Text>
      <Inline wrap>
        <Button
          grow
          kind={canBuy ? 'secondary' : 'main'}
          label={t('messages.inquiries.inquire')}
          onPress={() => go('Inquire', { facilityId })}
        />
        {canBuy && (
          <Button
            grow
            kind="main"
            label={t('venue.buyTicket')}
            onPress={() => go('SlotPicker', { facilityId })}
          />
        )}
      </Inline>
    </>
  );
}

/** What there is to read. A phone shows it after what there is to book, and a laptop beside that. */
function Background({ facility: { id, openHours, terms } }: { facility: FacilityPage }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Reviews of={{ facilityId: id }} />
      <Section title={t('venue.hours')}>
        <WeeklyHours blocks={openHours} none={t('venue.closed')} />
      </Section>
      {!!terms.houseRules && (
        <Section title={t('venue.houseRules')}>
          <Panel padded>
            <Text>{terms.houseRules}</Text>
          </Panel>
        </Section>
      )}
    </>
  );
}

export function FacilityDetailScreen({ facilityId }: ScreenProps<'FacilityDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useFacilityPage(facilityId);
  const shown = usableData(query);
  const isWide = useIsWide();
  return (
    <Page
      wide
      title={query.data?.name ?? t('venue.facility')}
      actions={
        shown && (
          <>
            <ShareButton facilityId={facilityId} />
            <ReportButton kind="facility" subjectId={facilityId} />
          </>
        )
      }
      footer={shown && <Actions facility={shown} />}
    >
      <Loaded query={query}>
        {(facility) => (
          <Columns
            left={
              <>
                <Photos photoIds={facility.photoIds} name={facility.name} />
                <Introduction
                  leading={<IconTile name="location" size={48} />}
                  headline={facility.areaText}
                  rating={facility.rating}
                  sports={facility.sports}
                  about={facility.description}
                />
                {isWide && <Background facility={facility} />}
              </>
            }
            right={
              <>
                <Section title={t('venue.slots')}>
                  <OpenSlotsPreview facilityId={facilityId} />
                </Section>
                <FacilityNotices facilityId={facilityId} />
                <Passes facility={facility} />
                <Instructors facility={facility} />
                {!isWide && <Background facility={facility} />}
              </>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

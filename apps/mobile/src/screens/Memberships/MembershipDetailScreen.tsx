import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnPassActivity } from '../../api/activity';
import { useBooking } from '../../api/bookings';
import { useMembership, useMembershipHistory, type Membership } from '../../api/memberships';
import { Button, Dialog, Inline, MissingPage, Panel, PanelRow } from '../../components';
import { usableData } from '../../components/states';
import { formatDayRange } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { FacilityClosedNotice } from '../Booking/PassLimits';
import { SavedCopyNotice } from '../Booking/SavedCopyNotice';
import { Terms } from '../Booking/Terms';
import { RefundTicketButton, TicketRefundNotice } from '../Booking/TicketRefund';
import { canBookWith } from './passFacts';
import { PassHistoryPage } from './PassHistoryPage';
import { PassSummary } from './PassSummary';

function WaitingRefund({ bookingId }: { bookingId: string }): ReactNode {
  const booking = usableData(useBooking(bookingId));
  if (!booking) return null;
  return (
    <>
      <TicketRefundNotice booking={booking} />
      <Inline>
        <RefundTicketButton booking={booking} />
      </Inline>
    </>
  );
}

function Overview({ pass }: { pass: Membership }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const [showingTerms, setShowingTerms] = useState(false);
  return (
    <>
      <PassSummary pass={pass} />
      <FacilityClosedNotice pass={pass} />
      {pass.refundableBookingId && <WaitingRefund bookingId={pass.refundableBookingId} />}
      <Panel>
        <PanelRow
          icon="facility"
          label={pass.facilityName}
          detail={pass.classTypes.map(({ name }) => name).join(', ')}
          onPress={
            pass.facilityClosed ? undefined : () => nav.go('FacilityDetail', { facilityId: pass.facilityId })
          }
        />
        {pass.freezes.map(({ id, startsOn, endsOn }) => (
          <PanelRow
            key={id}
            icon="freeze"
            label={t('memberships.frozen')}
            detail={formatDayRange(startsOn, endsOn)}
          />
        ))}
        <PanelRow icon="file" label={t('memberships.showTerms')} onPress={() => setShowingTerms(true)} />
      </Panel>
      {showingTerms && (
        <Dialog title={t('memberships.showTerms')} onClose={() => setShowingTerms(false)}>
          <Terms kind={pass.kind} terms={pass.terms} />
        </Dialog>
      )}
    </>
  );
}

export function MembershipDetailScreen({ membershipId }: ScreenProps<'MembershipDetail'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useMembership(membershipId);
  const steps = useOwnPassActivity(membershipId);
  const history = useMembershipHistory(membershipId);
  const pass = usableData(query);
  if (!pass) return <MissingPage title={t('memberships.detailTitle')} query={query} />;
  return (
    <PassHistoryPage
      quiet
      title={pass.name}
      top={
        <>
          <SavedCopyNotice query={query} />
          <Overview pass={pass} />
        </>
      }
      pass={pass}
      steps={steps}
      visits={history}
      opens="booking"
      onOpen={(bookingId) => nav.go('BookingDetail', { bookingId })}
      footer={
        canBookWith(pass) ? (
          <Button
            kind="main"
            icon="booking"
            label={t('memberships.bookClass')}
            onPress={() => nav.go('BookClass', { membershipId })}
          />
        ) : (
          pass.kind !== 'oneTime' &&
          !pass.facilityClosed && (
            <Button
              icon="membership"
              label={t('booking.bookClass.buyAnother')}
              onPress={() => nav.go('FacilityDetail', { facilityId: pass.facilityId })}
            />
          )
        )
      }
    />
  );
}

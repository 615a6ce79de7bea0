import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelledRoster, type LostSeat } from '../../api/activity';
import { Loaded, Row, Section, ShowMore, Text } from '../../components';
import { nameOf } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility, useViewer } from '../../session';
import { DeliveryNote } from '../Messages/DeliveryNote';

const REFUND_TONES = { paid: 'success', pending: 'warning', failed: 'danger' } as const;

function LostSeatRow({ seat }: { seat: LostSeat }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency } = useFacility();
  const isOperator = useViewer().role === 'operator';
  const { memberId, name, phone, passName, sessionReturned, refund } = seat;
  const isOwed = refund !== null && refund.method !== 'app';
  const canReach = isOperator && name !== null;
  return (
    <Row
      title={name ?? t('schedule.roster.deleted')}
      facts={[
        passName,
        sessionReturned && t('activity.cancelledRoster.returned'),
        isOwed && nameOf('paymentMethod', refund.method),
      ]}
      value={refund ? formatMoney(refund.amount, currency) : undefined}
      pill={
        isOwed
          ? { label: t('activity.cancelledRoster.handBack'), tone: 'warning' }
          : refund
            ? {
                label: t(`activity.cancelledRoster.refund.${refund.status}`),
                tone: REFUND_TONES[refund.status],
              }
            : undefined
      }
      onPress={canReach ? () => nav.go('MemberDetail', { memberId }) : undefined}
    >
      {canReach && <Text variant="small">{phone ?? t('activity.cancelledRoster.noPhone')}</Text>}
      <DeliveryNote {...seat} />
      {refund?.status === 'failed' && (
        <Text variant="small" color="muted">
          {t('activity.cancelledRoster.failedHint')}
        </Text>
      )}
    </Row>
  );
}

/** Whom to phone, whom to pay back at the desk, and whose refund has not gone through. */
export function CancelledRoster({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCancelledRoster(sessionId);
  return (
    <Section title={t('activity.cancelledRoster.title')}>
      <Loaded quiet query={query}>
        {(seats) => (
          <>
            <Text color="muted">
              {t(seats.length === 0 ? 'activity.cancelledRoster.none' : 'activity.cancelledRoster.hint')}
            </Text>
            {seats.map((seat) => (
              <LostSeatRow key={seat.bookingId} seat={seat} />
            ))}
          </>
        )}
      </Loaded>
      <ShowMore query={query} />
    </Section>
  );
}

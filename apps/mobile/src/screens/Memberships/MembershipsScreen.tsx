import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBenefits, useMemberships, type Membership } from '../../api/memberships';
import { useHolderName } from '../../api/ownRecords';
import { Button, ListPage, Progress, Row, Stack, Text } from '../../components';
import { formatDay } from '../../locales';
import { useNav } from '../../navigation';
import { InboxButton } from '../../notifications';
import { space } from '../../theme';
import { WhoIsThis } from '../Account/WhoIsThis';
import { SavedCopyNotice } from '../Booking/SavedCopyNotice';
import { BenefitsSection } from './BenefitsSection';
import { balanceOf, canBookWith, passPill, stillToPay } from './passFacts';

function MembershipCard({ pass }: { pass: Membership }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { id: membershipId, name } = pass;
  const day = formatDay(pass.endsOn);
  const holder = useHolderName(pass.memberId);
  const bookable = canBookWith(pass);
  const isPlain =
    bookable && pass.status === 'active' && pass.startsOn <= pass.today && !pass.refundableBookingId;
  return (
    <Row
      title={name}
      facts={[holder, pass.facilityName, stillToPay(pass)]}
      pill={isPlain ? undefined : passPill(pass)}
      action={
        bookable && (
          <Button
            compact
            label={t('memberships.book')}
            spokenLabel={t('memberships.bookWith', { name })}
            onPress={() => nav.go('BookClass', { membershipId })}
          />
        )
      }
      onPress={() => nav.go('MembershipDetail', { membershipId })}
    >
      {(pass.current || pass.status === 'expired') && (
        <Text variant="small" color="muted">
          {t(pass.current ? 'memberships.ends' : 'memberships.expired', { day })}
        </Text>
      )}
      {pass.current && pass.kind !== 'oneTime' && (
        <Stack gap="xs" style={{ paddingTop: space.sm }}>
          <Text variant="label">{balanceOf(pass)}</Text>
          <Stack aria-hidden>
            <Progress
              label={balanceOf(pass)}
              value={pass.remainingSessions ?? pass.remainingDays}
              max={pass.totalSessions ?? pass.totalDays ?? 0}
            />
          </Stack>
        </Stack>
      )}
    </Row>
  );
}

export function MembershipsScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useMemberships();
  const benefits = useBenefits().data;
  // What can be booked with comes first, so that a used-up pass never hides a new one, and of those
  // the one that lapses soonest. A refund that waits heads the ended ones.
  const rank = (pass: Membership): number =>
    pass.current ? 2 + Number(canBookWith(pass)) : Number(!!pass.refundableBookingId);
  const passes =
    query.data &&
    [...query.data].sort(
      (a, b) => rank(b) - rank(a) || (canBookWith(a) ? a.endsOn.localeCompare(b.endsOn) : 0),
    );
  const lastCurrent = passes?.filter((pass) => pass.current).at(-1);
  const allBenefits = benefits?.map((held) => <BenefitsSection key={held.memberId} benefits={held} />);

  return (
    <ListPage
      quiet
      title={t('memberships.title')}
      actions={<InboxButton />}
      top={
        <>
          <SavedCopyNotice query={query} />
          <WhoIsThis />
          {!lastCurrent && allBenefits}
        </>
      }
      query={{ ...query, data: passes }}
      keyOf={(pass) => pass.id}
      sectionOf={(pass) => t(pass.current ? 'memberships.current' : 'memberships.ended')}
      renderItem={(pass) => (
        <>
          <MembershipCard pass={pass} />
          {pass === lastCurrent && allBenefits}
        </>
      )}
      empty={{
        icon: 'membership',
        title: t('memberships.none'),
        action: {
          label: t('booking.findFacility'),
          kind: 'main',
          icon: 'discover',
          onPress: () => nav.go('Discover'),
        },
      }}
    />
  );
}

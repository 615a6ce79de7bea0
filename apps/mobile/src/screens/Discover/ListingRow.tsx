import { roundDistance } from '@facility/domain/geo';
import { formatMoney } from '@facility/domain/money';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { photoUrl } from '../../api/address';
import type { Listing, ListingSearch } from '../../api/discover';
import { Avatar, IconTile, Inline, Rating, Row, Text } from '../../components';
import { nameOf } from '../../locales';
import { useNav, type Nav } from '../../navigation';
import { corner, space } from '../../theme';
import type { RankedListing } from './arrange';

const PICTURE_SIZE = 48;

export const openListing = (nav: Nav, kind: ListingSearch['kind'], id: string): void =>
  kind === 'instructors'
    ? nav.go('InstructorDetail', { instructorId: id })
    : nav.go('FacilityDetail', { facilityId: id });

function Picture({ listing }: { listing: Listing }): ReactNode {
  if ('facilityId' in listing) return <Avatar name={listing.name} size={PICTURE_SIZE} />;
  if (!listing.coverPhotoId) return <IconTile name="facility" size={PICTURE_SIZE} />;
  return (
    <Image
      source={photoUrl(listing.coverPhotoId)}
      accessibilityLabel=""
      style={{ width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: corner.control }}
    />
  );
}

export const ListingRow = memo(function ListingRow(props: { listing: RankedListing; approximate: boolean }) {
  const { listing, approximate } = props;
  const { t } = useTranslation();
  const nav = useNav();
  const distance =
    listing.metres !== undefined &&
    t(
      approximate ? 'discover.roughDistance' : 'discover.distance',
      roundDistance(listing.metres, approximate),
    );
  const price =
    'currency' in listing &&
    listing.lowestTicketPrice !== null &&
    formatMoney(listing.lowestTicketPrice, listing.currency);
  return (
    <Row
      title={listing.name}
      leading={<Picture listing={listing} />}
      facts={[
        distance,
        'facilityId' in listing ? listing.facilityName : listing.areaText,
        listing.sports.map((sport) => nameOf('sport', sport)).join(', '),
      ]}
      onPress={() => openListing(nav, 'facilityId' in listing ? 'instructors' : 'facilities', listing.id)}
    >
      <Inline wrap gap="none" style={{ columnGap: space.sm }}>
        <Rating average={listing.rating?.average ?? null} count={listing.rating?.count ?? 0} />
        {price && (
          <Text variant="label" color="accent">
            {t('discover.ticketFrom', { price })}
          </Text>
        )}
      </Inline>
    </Row>
  );
});

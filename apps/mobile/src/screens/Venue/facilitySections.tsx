import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../api/notices';
import type { FacilityPage } from '../../api/venues';
import { Avatar, Loaded, Money, Panel, PanelRow, Rating, Row, Section, ShowMore } from '../../components';
import { joinFacts, nameOf } from '../../locales';
import { useNav } from '../../navigation';
import { allowedClassNames } from '../Catalog/allowedClassNames';
import { ReadableNotice } from '../Messages/NoticeRow';

const NOTICES_AT_A_TIME = 3;

export function FacilityNotices({ facilityId }: { facilityId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useNotices(facilityId, NOTICES_AT_A_TIME);
  if (query.isPending || query.data?.length === 0) return null;
  return (
    <Section title={t('messages.notices.title')}>
      <Loaded quiet query={query}>
        {(notices) => notices.map((notice) => <ReadableNotice key={notice.id} notice={notice} />)}
      </Loaded>
      <ShowMore query={query} />
    </Section>
  );
}

export function Passes({ facility }: { facility: FacilityPage }): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const passes = facility.passTypes.filter((pass) => pass.kind !== 'oneTime');
  if (passes.length === 0) return null;
  return (
    <Section title={t('venue.passes')}>
      <Panel>
        {passes.map(({ id, name, sessions, days, price, allowedClassTypeIds, firstTimersOnly }) => (
          <PanelRow
            key={id}
            label={name}
            detail={joinFacts([
              firstTimersOnly && t('catalog.firstTimer.only'),
              sessions !== null && t('common.sessions', { count: sessions }),
              days !== null && t('common.days', { count: days }),
              allowedClassNames(allowedClassTypeIds, facility.classTypes),
            ])}
            value={<Money amount={price} currency={facility.currency} />}
            onPress={
              facility.sellsInApp
                ? () => go('Checkout', { facilityId: facility.id, passTypeId: id })
                : undefined
            }
          />
        ))}
      </Panel>
    </Section>
  );
}

export function Instructors({ facility }: { facility: FacilityPage }): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  if (facility.instructors.length === 0) return null;
  return (
    <Section title={t('venue.instructors')}>
      {facility.instructors.map(({ id, name, sports, rating }) => (
        <Row
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          facts={sports.map((sport) => nameOf('sport', sport))}
          value={rating ? <Rating {...rating} /> : undefined}
          onPress={() => go('InstructorDetail', { instructorId: id })}
        />
      ))}
    </Section>
  );
}

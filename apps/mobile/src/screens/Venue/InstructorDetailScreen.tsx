import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstructorPage, type InstructorPage } from '../../api/venues';
import {
  Avatar,
  Button,
  Columns,
  IconTile,
  Loaded,
  Page,
  Row,
  Section,
  Text,
  WeeklyHours,
} from '../../components';
import { usableData } from '../../components/states';
import { formatRelativeDay, formatTimeRange } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useIsWide } from '../../theme';
import { seatsPill } from '../Booking/seatsPill';
import { Introduction } from './Introduction';
import { Reviews } from './Reviews';

function Classes({ instructor }: { instructor: InstructorPage }): ReactNode {
  const { id: instructorId, facilityId, classes, today } = instructor;
  const { t } = useTranslation();
  const { go } = useNav();
  return (
    <Section title={t('venue.thisWeek')}>
      {classes.length === 0 && <Text color="muted">{t('venue.noClasses')}</Text>}
      {classes.map(({ sessionId, className, colour, day, startTime, endTime, seatsLeft }) => (
        <Row
          key={sessionId}
          colour={colour}
          title={className}
          facts={[formatRelativeDay(day, today), formatTimeRange(startTime, endTime)]}
          pill={seatsPill(seatsLeft)}
          onPress={() => go('SlotPicker', { facilityId, instructorId, day })}
        />
      ))}
    </Section>
  );
}

export function InstructorDetailScreen({ instructorId }: ScreenProps<'InstructorDetail'>): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const query = useInstructorPage(instructorId);
  const facilityId = usableData(query)?.facilityId;
  const isWide = useIsWide();
  const reviews = <Reviews of={{ instructorId }} />;
  return (
    <Page
      wide
      title={t('venue.instructor')}
      footer={
        facilityId && (
          <Button
            kind="main"
            label={t('venue.seeSlots')}
            onPress={() => go('SlotPicker', { facilityId, instructorId })}
          />
        )
      }
    >
      <Loaded query={query}>
        {(instructor) => (
          <Columns
            left={
              <>
                <Introduction
                  leading={<Avatar name={instructor.name} size={56} />}
                  headline={instructor.name}
                  rating={instructor.rating}
                  sports={instructor.sports}
                  about={instructor.bio}
                />
                <Row
                  leading={<IconTile name="facility" />}
                  title={instructor.facilityName}
                  facts={[instructor.areaText]}
                  onPress={() => go('FacilityDetail', { facilityId: instructor.facilityId })}
                />
                {isWide && reviews}
              </>
            }
            right={
              <>
                <Classes instructor={instructor} />
                {instructor.availability.length > 0 && (
                  <Section title={t('venue.timetable')}>
                    <WeeklyHours blocks={instructor.availability} none={t('venue.unavailable')} />
                  </Section>
                )}
                {!isWide && reviews}
              </>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

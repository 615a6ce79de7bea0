import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberName } from '../../api/members';
import { useInstructors, type Instructor } from '../../api/staff';
import {
  Banner,
  Button,
  Chips,
  Columns,
  Empty,
  Loaded,
  Page,
  Panel,
  PanelRow,
  Section,
  Text,
} from '../../components';
import { PickerButton } from '../../forms';
import { formatDay } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility, useManages, useViewer } from '../../session';
import { MemberPicker } from '../Members/MemberPicker';
import { SharedTimes } from './SharedTimes';
import { WeekBars } from './WeekBars';

function Matching({ instructor }: { instructor: Instructor }): ReactNode {
  const { t } = useTranslation();
  const [member, setMember] = useState<MemberName>();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Section title={t('timetable.match.title')}>
        <PickerButton
          label={t('timetable.match.member')}
          text={member?.name}
          placeholder={t('timetable.match.choose')}
          onPress={() => setPicking(true)}
        />
        {!member && (
          <Text variant="small" color="muted">
            {t('timetable.match.hint')}
          </Text>
        )}
      </Section>
      {member && <SharedTimes instructor={instructor} member={member} />}
      {picking && (
        <MemberPicker
          title={t('timetable.match.choose')}
          chosenId={member?.id}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setMember(picked);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}

function Week({ instructor, isOwn }: { instructor: Instructor; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const mayEdit = useManages() || isOwn;
  const { id: instructorId, availability, hasLeft, lastDay } = instructor;
  const ownLinks = isOwn && (
    <Panel>
      <PanelRow
        icon="money"
        label={t('timetable.ownPay')}
        onPress={() => nav.go('InstructorPay', { instructorId })}
      />
      {!hasLeft && (
        <PanelRow
          icon="person"
          label={t('timetable.ownProfile')}
          onPress={() => nav.go('InstructorForm', { instructorId })}
        />
      )}
    </Panel>
  );
  if (hasLeft && lastDay) {
    return (
      <>
        <Banner tone="neutral" message={t('timetable.ended', { day: formatDay(lastDay) })} />
        {ownLinks}
      </>
    );
  }
  return (
    <Columns
      left={
        <Section title={t('timetable.availability')}>
          {availability.length > 0 ? (
            <WeekBars blocks={availability} />
          ) : (
            <Text color="muted">{t('timetable.noAvailability')}</Text>
          )}
          {mayEdit && (
            <Button
              icon="edit"
              label={t('timetable.editAvailability')}
              onPress={() => nav.go('InstructorAvailability', { instructorId })}
            />
          )}
        </Section>
      }
      right={
        <>
          <Matching instructor={instructor} />
          {ownLinks}
        </>
      }
    />
  );
}

export function TimetableScreen({ instructorId }: ScreenProps<'Timetable'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const facility = useFacility();
  const isOwn = useViewer().role === 'instructor';
  const manages = useManages();
  const query = useInstructors();
  const wantedId = isOwn ? facility.instructorId : instructorId;
  const offered =
    query.data?.items.filter(({ id, hasLeft }) => id === wantedId || (!isOwn && !hasLeft)) ?? [];
  const shown =
    offered.find(({ id }) => id === wantedId) ??
    offered.find(({ availability }) => availability.length > 0) ??
    offered[0];
  return (
    <Page
      wide
      title={t('timetable.title')}
      subtitle={shown?.name}
      help={t('timetable.help')}
      toolbar={
        offered.length > 1 && (
          <Chips
            label={t('timetable.instructor')}
            options={offered.map(({ id, name }) => ({ value: id, label: name }))}
            value={shown?.id}
            onChange={(id) => nav.setParams({ instructorId: id })}
          />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          shown ? (
            <Week instructor={shown} isOwn={isOwn} />
          ) : (
            <Empty
              icon="staff"
              title={t('timetable.noInstructors')}
              message={t('timetable.noInstructorsHint')}
              action={
                manages
                  ? { label: t('staff.addInstructor'), onPress: () => nav.go('InstructorForm') }
                  : undefined
              }
            />
          )
        }
      </Loaded>
    </Page>
  );
}

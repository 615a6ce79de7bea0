import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstructors, type ListedInstructor } from '../../api/staff';
import { Avatar, ListPage, Row, Text } from '../../components';
import { formatShortDay } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { Managers } from './Managers';

const RULES_SHOWN = 2;

function InstructorRow({ instructor, month }: { instructor: ListedInstructor; month?: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { id, name, pay, lastDay, hasLeft, isYou } = instructor;
  const leaves = lastDay ? { label: t('staff.leaves', { day: formatShortDay(lastDay) }) } : undefined;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      facts={[isYou && t('staff.you')]}
      pill={pay.length === 0 && !hasLeft ? { label: t('staff.noPay'), tone: 'warning' } : leaves}
      onPress={() => nav.go('InstructorPay', { instructorId: id, month })}
    >
      {pay.slice(0, RULES_SHOWN).map((sentence, index) => (
        <Text key={index} variant="small" numberOfLines={2}>
          {sentence}
        </Text>
      ))}
      {pay.length > RULES_SHOWN && (
        <Text variant="small" color="muted">
          {t('staff.moreRules', { count: pay.length - RULES_SHOWN })}
        </Text>
      )}
    </Row>
  );
}

export function StaffScreen({ month }: ScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useInstructors();
  const leaversLast =
    query.data && [...query.data.items].sort((a, b) => Number(a.hasLeft) - Number(b.hasLeft));
  return (
    <ListPage
      title={t('staff.title')}
      help={t('staff.help')}
      query={{ data: leaversLast, error: query.error, refetch: query.refetch }}
      keyOf={(instructor) => instructor.id}
      sectionOf={(instructor) => t(instructor.hasLeft ? 'staff.former' : 'staff.instructors')}
      renderItem={(instructor) => <InstructorRow instructor={instructor} month={month} />}
      empty={{ icon: 'staff', title: t('staff.noInstructors'), message: t('staff.noInstructorsHint') }}
      add={{ label: t('staff.addInstructor'), onPress: () => nav.go('InstructorForm', { month }) }}
    >
      <Managers />
    </ListPage>
  );
}

import { isDay } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClassTypes } from '../../api/catalog';
import { useSessionDetail } from '../../api/schedule';
import { Empty, Missing, MissingPage, Page } from '../../components';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { EditSessionForm } from './EditSessionForm';
import { NewSessionForm } from './NewSessionForm';

function Editing({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSessionDetail(sessionId);
  const classTypes = useClassTypes();
  if (session.data && classTypes.data)
    return <EditSessionForm session={session.data} classTypes={classTypes.data.items} />;
  return <MissingPage title={t('schedule.form.edit')} query={session.data ? classTypes : session} />;
}

function Adding({ day, instructorId }: ScreenProps<'SessionForm'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const classTypes = useClassTypes();
  if (classTypes.data?.items.some(({ archived }) => !archived)) {
    return (
      <NewSessionForm
        classTypes={classTypes.data.items}
        day={day && isDay(day) ? day : today}
        instructorId={instructorId}
      />
    );
  }
  return (
    <Page title={t('schedule.add')}>
      {classTypes.data ? (
        <Empty
          icon="class"
          title={t('schedule.form.needsClassType')}
          message={t('schedule.form.needsClassTypeHint')}
          action={{ label: t('catalog.classType.add'), icon: 'add', onPress: () => nav.go('ClassTypeForm') }}
        />
      ) : (
        <Missing query={classTypes} />
      )}
    </Page>
  );
}

export function SessionFormScreen({ sessionId, ...start }: ScreenProps<'SessionForm'>): ReactNode {
  return sessionId ? <Editing key={sessionId} sessionId={sessionId} /> : <Adding {...start} />;
}

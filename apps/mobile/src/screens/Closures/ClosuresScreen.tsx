import type { Day } from '@facility/domain/calendar';
import { lengthOf } from '@facility/domain/passes/status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosures, useReopenDays, type Closure } from '../../api/closures';
import { Button, ListPage, Row, toast } from '../../components';
import { DateField, FormDialog, useForm } from '../../forms';
import { formatDayRange } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { ChangesUnderWay } from '../Schedule/ChangesUnderWay';

function ReopenDialog({ closure, onClose }: { closure: Closure; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const reopen = useReopenDays(closure.id);
  const first = closure.startsOn > today ? closure.startsOn : today;
  const form = useForm<{ day: Day }>({
    defaults: { day: first },
    onSubmit: (values) => reopen.mutateAsync(values),
    onSaved: () => {
      onClose();
      toast(t('closures.reopen.done'));
    },
  });
  return (
    <FormDialog
      title={t('closures.reopen.spoken', { days: formatDayRange(closure.startsOn, closure.endsOn) })}
      submitLabel={t('closures.reopen.action')}
      form={form}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="day"
        label={t('closures.reopen.day')}
        hint={t('closures.reopen.hint')}
        min={first}
        max={closure.endsOn}
      />
    </FormDialog>
  );
}

function ClosureRow({ closure, onReopen }: { closure: Closure; onReopen: () => void }): ReactNode {
  const { t } = useTranslation();
  const days = formatDayRange(closure.startsOn, closure.endsOn);
  return (
    <Row
      title={days}
      facts={[
        t('closures.days', { count: lengthOf(closure) }),
        t(closure.extendsPasses ? 'closures.extended' : 'closures.notExtended'),
      ]}
      action={
        closure.state === 'finished' && (
          <Button
            compact
            label={t('closures.reopen.action')}
            spokenLabel={t('closures.reopen.spoken', { days })}
            onPress={onReopen}
          />
        )
      }
    />
  );
}

export function ClosuresScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const query = useClosures();
  const [reopening, setReopening] = useState<Closure>();
  const coming = query.data?.items.filter((closure) => closure.endsOn >= today && lengthOf(closure) > 0);
  return (
    <>
      <ListPage
        title={t('closures.title')}
        query={{ ...query, data: coming }}
        top={<ChangesUnderWay />}
        keyOf={({ id }) => id}
        renderItem={(closure) => <ClosureRow closure={closure} onReopen={() => setReopening(closure)} />}
        empty={{ icon: 'closure', title: t('closures.none'), message: t('closures.noneHint') }}
        add={{ label: t('closures.add'), onPress: () => nav.go('ClosureForm') }}
      />
      {reopening && <ReopenDialog closure={reopening} onClose={() => setReopening(undefined)} />}
    </>
  );
}

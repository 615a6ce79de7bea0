import { whyCannotMark } from '@facility/domain/sessions/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import {
  useRemoveFromRoster,
  useSetAttendance,
  type Attendance,
  type RosterEntry,
  type SessionDetail,
} from '../../api/schedule';
import {
  Avatar,
  Banner,
  Button,
  confirm,
  Dialog,
  IconButton,
  Row,
  Segmented,
  Text,
  toast,
  toastError,
} from '../../components';
import { bookingPill, choicesOf, nameOf } from '../../locales';
import { useNav } from '../../navigation';
import { useViewer } from '../../session';
import { canChangeRoster } from './sessionFacts';

interface EntryProps {
  session: SessionDetail;
  entry: RosterEntry;
}

function EntryDialog({
  session,
  entry,
  name,
  onClose,
}: EntryProps & { name: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isOperator = useViewer().role === 'operator';
  const marking = useSetAttendance(session.id, entry.bookingId);
  const removal = useRemoveFromRoster(session.id, entry.bookingId);
  const statuses: Attendance[] = ['attended', whyCannotMark('noShow', session) ? 'reserved' : 'noShow'];
  const tooEarly = whyCannotMark('attended', session);
  const endsSession = session.onDemand && session.bookedCount === 1;

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('schedule.roster.removeTitle', { name }),
      message: [
        t('schedule.roster.removeMessage'),
        ...(endsSession ? [t('members.roster.cancelsSession')] : []),
      ].join('\n\n'),
      confirmLabel: t('schedule.roster.removeConfirm'),
      danger: true,
    });
    if (!isSure) return;
    // Awaited, because the row and this dialog are gone once the roster has been fetched again.
    await removal.mutateAsync().then(({ givenBack }) => {
      onClose();
      toast(t(`schedule.roster.removed.${givenBack}`), givenBack === 'nothing' ? 'danger' : 'success');
    }, toastError);
  }

  function move(): void {
    onClose();
    nav.go('DeskBooking', {
      membershipId: entry.membershipId,
      sessionId: session.id,
      bookingId: entry.bookingId,
    });
  }

  function openMember(): void {
    onClose();
    nav.go('MemberDetail', { memberId: entry.memberId });
  }

  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={
        <>
          {isOperator && entry.status === 'reserved' && (
            <Button icon="transfer" label={t('members.move.title')} onPress={move} />
          )}
          {isOperator && entry.name !== null && (
            <Button icon="person" label={t('schedule.roster.openMember')} onPress={openMember} />
          )}
          <Button
            kind="danger"
            label={t('schedule.roster.remove')}
            busy={removal.isPending}
            onPress={remove}
          />
        </>
      }
    >
      {!tooEarly ? (
        <Segmented<RosterEntry['status']>
          label={t('schedule.roster.attendance')}
          options={choicesOf('bookingStatus', statuses)}
          value={entry.status}
          onChange={(status) => status !== 'cancelled' && marking.mutate(status, { onSuccess: onClose })}
        />
      ) : (
        <Text color="muted">{messageOf(tooEarly)}</Text>
      )}
      {marking.error && <Banner tone="danger" message={messageOf(marking.error)} />}
    </Dialog>
  );
}

export function RosterRow({ session, entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const marking = useSetAttendance(session.id, entry.bookingId);
  const [open, setOpen] = useState(false);
  const name = entry.name ?? t('schedule.roster.deleted');
  const { passName, oneTime, remainingSessions, checkInMethod, status } = entry;
  const canTick = canChangeRoster(session) && !whyCannotMark('attended', session) && status !== 'attended';
  return (
    <>
      <Row
        title={name}
        leading={<Avatar name={name} />}
        facts={[
          passName,
          !oneTime && remainingSessions !== null && t('schedule.roster.left', { count: remainingSessions }),
          checkInMethod && nameOf('checkInMethod', checkInMethod),
        ]}
        pill={bookingPill(status)}
        onPress={canChangeRoster(session) ? () => setOpen(true) : undefined}
        action={
          canTick && (
            <IconButton
              icon="checkCircle"
              label={t('schedule.roster.markAttended', { name })}
              disabled={marking.isPending}
              onPress={() => marking.mutate('attended', { onError: toastError })}
            />
          )
        }
      />
      {open && <EntryDialog session={session} entry={entry} name={name} onClose={() => setOpen(false)} />}
    </>
  );
}

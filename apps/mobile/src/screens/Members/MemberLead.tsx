// What the desk needs to know of a member who is standing before it, and what it does most.
import { formatMoney } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePassTypes } from '../../api/catalog';
import type { Member } from '../../api/members';
import type { DeskPass } from '../../api/passes';
import { Button, Inline, Panel, PanelRow, Pill, SummaryCard, Text } from '../../components';
import { formatDay, formatRelativeDay, formatTime, joinFacts } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { canBookWith, isUnended } from '../Memberships/passFacts';
import { memberPill } from './memberPill';
import { NotesDialog } from './NotesDialog';
import { isOnSale } from './passes/PassTypeField';
import { TakePaymentDialog } from './sales/saleDialogs';

/** Of passes listed with the last to end first: the next to end among those that have begun, tickets aside. */
function passInUse(passes: DeskPass[]): DeskPass | undefined {
  const soonestFirst = [...passes].reverse();
  return (
    soonestFirst.find((pass) => pass.kind !== 'oneTime' && pass.startsOn <= pass.today) ?? soonestFirst[0]
  );
}

function Summary({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const pass = passInUse(member.memberships.filter(({ current }) => current));
  const left =
    pass?.remainingSessions === null
      ? { label: t('memberships.figures.days'), value: pass.remainingDays }
      : { label: t('memberships.figures.sessions'), value: pass?.remainingSessions ?? 0 };
  return (
    <SummaryCard
      title={pass?.name ?? t('members.detail.noPass')}
      aside={<Pill {...memberPill(member.status)} />}
      figures={[left, { label: t('members.detail.owed'), value: formatMoney(member.owed, currency) }]}
      note={joinFacts([
        pass && t('members.detail.validUntil', { day: formatDay(pass.endsOn) }),
        member.mileage !== 0 &&
          t('members.detail.mileage', { amount: formatMoney(member.mileage, currency) }),
      ])}
    />
  );
}

function VisitLine({ member, which }: { member: Member; which: 'nextBooking' | 'lastVisit' }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const visit = member[which];
  const dayOf = (day: string): string =>
    which === 'nextBooking' ? formatRelativeDay(day, today) : formatDay(day);
  return (
    <PanelRow
      icon={which === 'nextBooking' ? 'booking' : 'checkCircle'}
      label={t(`members.detail.${which}`)}
      detail={
        visit ? joinFacts([dayOf(visit.day), formatTime(visit.time), visit.className]) : t('common.none')
      }
      onPress={visit ? () => nav.go('SessionDetail', { sessionId: visit.sessionId }) : undefined}
    />
  );
}

export function MemberLead({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [noting, setNoting] = useState(false);
  const [paying, setPaying] = useState<{ saleId: string; owed: number }>();
  return (
    <>
      <Summary member={member} />
      <Panel>
        {member.memberships.map(
          ({ id, name, owed, purchaseId: saleId, currency }) =>
            owed > 0 &&
            saleId && (
              <PanelRow
                key={id}
                icon="money"
                label={t('members.pay.action')}
                detail={name}
                value={formatMoney(owed, currency)}
                onPress={() => setPaying({ saleId, owed })}
              />
            ),
        )}
        <VisitLine member={member} which="nextBooking" />
        <VisitLine member={member} which="lastVisit" />
        {!member.deleted && (
          <PanelRow
            icon="edit"
            label={t('members.notes.title')}
            detail={member.notes || t('members.notes.none')}
            onPress={() => setNoting(true)}
          />
        )}
      </Panel>
      {noting && <NotesDialog member={member} onClose={() => setNoting(false)} />}
      {paying && <TakePaymentDialog {...paying} onClose={() => setPaying(undefined)} />}
    </>
  );
}

/** Renew sells again the latest pass of theirs that can still be bought. */
export function MemberActions({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { id: memberId, memberships } = member;
  const renewable = (usePassTypes().data?.items ?? []).filter(
    (passType) => isOnSale(passType) && passType.kind !== 'oneTime' && !passType.firstTimersOnly,
  );
  const passTypeId = memberships.find(
    (pass) => isUnended(pass) && renewable.some(({ id }) => id === pass.passTypeId),
  )?.passTypeId;
  const usable = passInUse(memberships.filter(canBookWith));
  return (
    <>
      {!usable && (
        <Text variant="small" color="muted">
          {t('members.book.needsPass')}
        </Text>
      )}
      <Inline wrap>
        <Button
          grow
          kind={usable ? 'main' : 'secondary'}
          label={t('members.book.action')}
          disabled={!usable}
          onPress={() => usable && nav.go('DeskBooking', { membershipId: usable.id })}
        />
        {passTypeId && (
          <Button
            grow
            kind={usable ? 'secondary' : 'main'}
            label={t('members.assign.renew')}
            onPress={() => nav.go('AssignPass', { memberId, passTypeId })}
          />
        )}
        <Button
          grow
          kind={usable || passTypeId ? 'secondary' : 'main'}
          label={t('members.assign.title')}
          onPress={() => nav.go('AssignPass', { memberId })}
        />
      </Inline>
    </>
  );
}

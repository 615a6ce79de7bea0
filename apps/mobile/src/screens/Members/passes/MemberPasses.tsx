import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberPasses, type Member } from '../../../api/members';
import type { DeskPass } from '../../../api/passes';
import { Button, Panel, PanelRow, Pill, Section, ShowMore } from '../../../components';
import { formatDayRange } from '../../../locales';
import { useNav } from '../../../navigation';
import { useManages } from '../../../session';
import { balanceOf, passPill, stillToPay } from '../../Memberships/passFacts';

const EARLIER_SHOWN = 3;

/** One that is not paid for stays in sight after it has run out. */
const needsTheDesk = ({ current, owed }: DeskPass): boolean => current || owed > 0;

function PassLine({ pass }: { pass: DeskPass }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const lines = [
    pass.current && balanceOf(pass),
    formatDayRange(pass.startsOn, pass.endsOn),
    stillToPay(pass),
    pass.transferredFrom && t('members.transfer.fromName', { name: pass.transferredFrom }),
    pass.transferredTo && t('members.transfer.done', { name: pass.transferredTo }),
  ];
  return (
    <PanelRow
      label={pass.name}
      detail={lines.filter(Boolean).join('\n')}
      value={<Pill {...passPill(pass)} />}
      onPress={() => nav.go('PassDetail', { membershipId: pass.id })}
    />
  );
}

export function MemberPasses({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const canCarryOver = useManages() && !member.deleted;
  const [showingAll, setShowingAll] = useState(false);
  const all = useMemberPasses(member.id, showingAll);
  const passes = (showingAll && all.data) || member.memberships;
  const current = passes.filter(needsTheDesk);
  const earlier = passes.filter((pass) => !needsTheDesk(pass));
  const hidesSome = earlier.length > EARLIER_SHOWN || member.memberships.length < member.passCount;
  return (
    <>
      <Section title={t('members.detail.currentPasses')}>
        <Panel>
          {current.map((pass) => (
            <PassLine key={pass.id} pass={pass} />
          ))}
          {current.length === 0 && <PanelRow icon="membership" label={t('members.detail.noPass')} />}
          {canCarryOver && (
            <PanelRow
              icon="download"
              label={t('members.carryOver.title')}
              detail={t('members.carryOver.hint')}
              onPress={() => nav.go('CarryOver', { memberId: member.id })}
            />
          )}
        </Panel>
      </Section>
      {earlier.length > 0 && (
        <Section title={t('members.detail.earlierPasses')}>
          <Panel>
            {earlier.slice(0, showingAll ? undefined : EARLIER_SHOWN).map((pass) => (
              <PassLine key={pass.id} pass={pass} />
            ))}
          </Panel>
        </Section>
      )}
      {showingAll && <ShowMore query={all} />}
      {!showingAll && hidesSome && (
        <Button kind="quiet" label={t('common.showMore')} onPress={() => setShowingAll(true)} />
      )}
    </>
  );
}

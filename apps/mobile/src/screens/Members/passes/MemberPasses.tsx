import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../api/members';
import { Button, Panel, PanelRow, Pill, Section, Stack } from '../../../components';
import { formatDayRange } from '../../../locales';
import { useNav } from '../../../navigation';
import { space } from '../../../theme';
import { balanceOf, passPill } from '../../Memberships/passFacts';
import { PassActions } from './PassActions';

type Pass = Member['memberships'][number];

const EARLIER_SHOWN = 3;

/** One that is not paid for stays in sight after it has run out. */
const needsTheDesk = ({ current, owed }: Pass): boolean => current || owed > 0;

function PassLine({ pass }: { pass: Pass }): ReactNode {
  const nav = useNav();
  const days = formatDayRange(pass.startsOn, pass.endsOn);
  return (
    <PanelRow
      label={pass.name}
      detail={pass.current ? `${balanceOf(pass)}\n${days}` : days}
      value={<Pill {...passPill(pass)} />}
      onPress={() => nav.go('PassDetail', { membershipId: pass.id })}
    />
  );
}

export function MemberPasses({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const [showingAll, setShowingAll] = useState(false);
  const current = member.memberships.filter(needsTheDesk);
  const earlier = member.memberships.filter((pass) => !needsTheDesk(pass));
  return (
    <>
      <Section title={t('members.detail.currentPasses')}>
        {current.map((pass) => (
          <Panel key={pass.id}>
            <PassLine pass={pass} />
            <Stack style={{ paddingVertical: space.md }}>
              <PassActions pass={pass} />
            </Stack>
          </Panel>
        ))}
        {!member.deleted && (
          <Panel>
            {current.length === 0 && (
              <PanelRow
                icon="membership"
                label={t('members.detail.noPass')}
                detail={t('members.detail.noPassHint')}
              />
            )}
            <PanelRow
              icon="download"
              label={t('members.carryOver.title')}
              detail={t('members.carryOver.hint')}
              onPress={() => nav.go('CarryOver', { memberId: member.id })}
            />
          </Panel>
        )}
      </Section>
      {earlier.length > 0 && (
        <Section title={t('members.detail.earlierPasses')}>
          <Panel>
            {earlier.slice(0, showingAll ? undefined : EARLIER_SHOWN).map((pass) => (
              <PassLine key={pass.id} pass={pass} />
            ))}
          </Panel>
          {!showingAll && earlier.length > EARLIER_SHOWN && (
            <Button kind="quiet" label={t('common.showMore')} onPress={() => setShowingAll(true)} />
          )}
        </Section>
      )}
    </>
  );
}

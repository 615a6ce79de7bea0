import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, type Member } from '../../api/members';
import { Banner, Columns, Fact, IconButton, Loaded, Page, Panel, PanelRow, Section } from '../../components';
import { formatDay, nameOf } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useManages } from '../../session';
import { MemberBenefits } from '../Loyalty/MemberBenefits';
import { MemberActions, MemberLead } from './MemberLead';
import { MemberTimeline } from './MemberTimeline';
import { MemberPasses } from './passes/MemberPasses';

function Details({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const manages = useManages();
  const count = member.availability.length;
  return (
    <Section title={t('members.detail.details')}>
      <Panel>
        {member.contacts.map(({ kind, value, text }) => (
          <Fact key={value} label={t(`members.detail.${kind}`)} value={text} />
        ))}
        {!member.contacts.some(({ value }) => value === member.phone) && (
          <Fact label={t('members.form.phone')} value={member.phoneText ?? t('members.detail.notSet')} />
        )}
        {member.joinedOn && <Fact label={t('members.table.joined')} value={formatDay(member.joinedOn)} />}
        <Fact label={t('members.form.inflowSource')} value={nameOf('inflowSource', member.inflowSource)} />
        <PanelRow
          icon="clock"
          label={t('members.detail.availability')}
          value={count > 0 ? t('members.detail.times', { count }) : t('members.detail.notSet')}
          onPress={() => nav.go('MemberAvailability', { memberId: member.id })}
        />
        {manages && (
          <PanelRow
            icon="members"
            label={t('members.merge.title')}
            detail={t('members.merge.rowHint')}
            onPress={() => nav.go('MergeMembers', { memberId: member.id })}
          />
        )}
      </Panel>
    </Section>
  );
}

/** `anyId` may be of a record that has since been merged into another, as in a locked month's link. */
export function MemberPage({ anyId, inPane }: { anyId: string; inPane?: boolean }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useMember(anyId);
  const living = query.data?.deleted === false ? query.data : undefined;

  function body(member: Member): ReactNode {
    const left = (
      <>
        <MemberLead member={member} />
        <MemberPasses member={member} />
      </>
    );
    const right = (
      <>
        {member.deleted ? (
          <Banner tone="neutral" message={t('members.detail.deleted')} />
        ) : (
          <>
            <MemberBenefits member={member} />
            <Details member={member} />
          </>
        )}
        <MemberTimeline memberId={member.id} />
      </>
    );
    return <Columns left={left} right={right} stacked={inPane} />;
  }

  return (
    <Page
      wide={!inPane}
      title={query.data?.name ?? t('members.detail.title')}
      actions={
        living && (
          <IconButton
            icon="edit"
            label={t('members.form.edit')}
            onPress={() => nav.go('EditMember', { memberId: living.id })}
          />
        )
      }
      footer={living && <MemberActions member={living} />}
    >
      <Loaded query={query}>{body}</Loaded>
    </Page>
  );
}

export function MemberDetailScreen({ memberId }: ScreenProps<'MemberDetail'>): ReactNode {
  return <MemberPage anyId={memberId} />;
}

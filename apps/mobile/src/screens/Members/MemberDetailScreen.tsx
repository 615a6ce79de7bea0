import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, type Member } from '../../api/members';
import {
  Banner,
  Button,
  Columns,
  Fact,
  IconButton,
  Loaded,
  Page,
  Panel,
  PanelRow,
  Pill,
  Section,
  SummaryCard,
} from '../../components';
import { formatDay, nameOf } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { MemberBenefits } from '../Loyalty/MemberBenefits';
import { memberPill } from './memberPill';
import { MemberTimeline } from './MemberTimeline';
import { MemberPasses } from './passes/MemberPasses';

function Summary({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const count = member.memberships.filter((pass) => pass.current).length;
  return (
    <SummaryCard
      title={member.level?.name ?? t('members.detail.title')}
      aside={<Pill {...memberPill(member.status)} />}
      figures={[
        { label: t('members.detail.passCount', { count }), value: count },
        { label: t('loyalty.mileage.title'), value: formatMoney(member.mileage, currency) },
      ]}
      note={member.joinedOn ? t('members.detail.joined', { day: formatDay(member.joinedOn) }) : undefined}
    />
  );
}

function Details({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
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
        <Fact label={t('members.form.inflowSource')} value={nameOf('inflowSource', member.inflowSource)} />
        <PanelRow
          icon="clock"
          label={t('members.detail.availability')}
          value={count > 0 ? t('members.detail.times', { count }) : t('members.detail.notSet')}
          onPress={() => nav.go('MemberAvailability', { memberId: member.id })}
        />
        <PanelRow
          icon="members"
          label={t('members.merge.title')}
          detail={t('members.merge.rowHint')}
          onPress={() => nav.go('MergeMembers', { memberId: member.id })}
        />
      </Panel>
    </Section>
  );
}

export function MemberDetailScreen(params: ScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useMember(params.memberId);
  // A locked month's link may name a record that has since been merged into another.
  const memberId = query.data?.id ?? params.memberId;
  const editable = query.data?.deleted === false;
  return (
    <Page
      wide
      title={query.data?.name ?? t('members.detail.title')}
      actions={
        editable && (
          <IconButton
            icon="edit"
            label={t('members.form.edit')}
            onPress={() => nav.go('EditMember', { memberId })}
          />
        )
      }
      footer={
        editable && (
          <Button
            kind="main"
            icon="membership"
            label={t('members.assign.title')}
            onPress={() => nav.go('AssignPass', { memberId })}
          />
        )
      }
    >
      <Loaded query={query}>
        {(member) => (
          <Columns
            left={
              <>
                <Summary member={member} />
                <MemberPasses member={member} />
              </>
            }
            right={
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
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

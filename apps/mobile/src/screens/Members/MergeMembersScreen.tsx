import { formatMoney } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { useMember, useMergeMembers, type Member, type MemberName } from '../../api/members';
import {
  Banner,
  Button,
  confirm,
  Inline,
  Loaded,
  Page,
  Panel,
  Stack,
  Text,
  toast,
  WhenLoaded,
} from '../../components';
import { Field, PickerButton } from '../../forms';
import { formatDay } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { space } from '../../theme';
import { balanceOf } from '../Memberships/passFacts';
import { MemberPicker } from './MemberPicker';

function SideBySide({ kept, other }: Record<'kept' | 'other', Member>): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const linesOf = (member: Member) => [
    { label: t(member === kept ? 'members.merge.stays' : 'members.merge.goes'), value: member.name },
    { label: t('members.merge.contacts'), value: member.contacts.map(({ text }) => text).join('\n') },
    { label: t('members.form.phone'), value: member.phoneText },
    {
      label: t('members.detail.currentPasses'),
      value: member.memberships
        .filter((pass) => pass.current)
        .map((pass) => `${pass.name}: ${balanceOf(pass)}`)
        .join('\n'),
    },
    { label: t('loyalty.level'), value: member.level?.name },
    { label: t('loyalty.mileage.title'), value: formatMoney(member.mileage, currency) },
    { label: t('members.merge.joined'), value: member.joinedOn && formatDay(member.joinedOn) },
  ];
  const others = linesOf(other);
  return (
    <Panel>
      {linesOf(kept).map((line, row) => (
        <Inline key={line.label} top gap="md" style={{ paddingVertical: space.md }}>
          {[line, others[row]].map((cell, column) => (
            <Stack key={column} gap="none" grow>
              <Text variant="small" color="muted">
                {cell?.label}
              </Text>
              <Text variant={row === 0 ? 'subheading' : 'body'}>
                {cell?.value || t('members.merge.none')}
              </Text>
            </Stack>
          ))}
        </Inline>
      ))}
    </Panel>
  );
}

function Comparison({ kept, otherId }: { kept: Member; otherId: string }): ReactNode {
  return <Loaded query={useMember(otherId)}>{(other) => <SideBySide kept={kept} other={other} />}</Loaded>;
}

function MergeInto({ kept }: { kept: Member }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const merge = useMergeMembers(kept.id);
  const [other, setOther] = useState<MemberName>();
  const [picking, setPicking] = useState(false);
  const label = t('members.merge.other');

  async function askAndMerge({ id: otherId, name }: MemberName): Promise<void> {
    const isSure = await confirm({
      title: t('members.merge.confirmTitle', { other: name, name: kept.name }),
      message: t('members.merge.confirmMessage'),
      confirmLabel: t('members.merge.submit'),
      danger: true,
    });
    if (!isSure) return;
    const onSuccess = (): void => {
      toast(t('members.merge.done'));
      nav.back();
    };
    merge.mutate({ otherId }, { onSuccess });
  }

  return (
    <Page
      title={t('members.merge.title')}
      subtitle={kept.name}
      footer={
        other && (
          <>
            {merge.error && <Banner tone="danger" message={messageOf(merge.error)} />}
            <Button
              kind="main"
              label={t('members.merge.submit')}
              busy={merge.isPending}
              onPress={() => askAndMerge(other)}
            />
          </>
        )
      }
    >
      <Field label={label} hint={t('members.merge.hint', { name: kept.name })}>
        <PickerButton label={label} text={other?.name} onPress={() => setPicking(true)} />
      </Field>
      {other && <Comparison kept={kept} otherId={other.id} />}
      {picking && (
        <MemberPicker
          title={label}
          chosenId={other?.id}
          exceptIds={[kept.id]}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setOther(picked);
            setPicking(false);
          }}
        />
      )}
    </Page>
  );
}

export function MergeMembersScreen({ memberId }: ScreenProps<'MergeMembers'>): ReactNode {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('members.merge.title')} query={useMember(memberId)}>
      {(member) => <MergeInto kept={member} />}
    </WhenLoaded>
  );
}

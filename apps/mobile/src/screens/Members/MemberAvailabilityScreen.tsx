import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMember, useMember, type Member } from '../../api/members';
import { WhenLoaded } from '../../components';
import { FormPage, useForm, WeeklyBlocksField } from '../../forms';
import { useNav, type ScreenProps } from '../../navigation';

export function MemberAvailabilityScreen({ memberId }: ScreenProps<'MemberAvailability'>): ReactNode {
  const { t } = useTranslation();
  const query = useMember(memberId);
  const change = useChangeMember(memberId);
  const form = useForm<Pick<Member, 'availability'>>({
    defaults: { availability: query.data?.availability ?? [] },
    onSubmit: (values) => change.mutateAsync(values),
    onSaved: useNav().back,
  });
  const title = t('members.detail.availability');
  return (
    <WhenLoaded title={title} query={query}>
      {(member) => (
        <FormPage title={title} subtitle={member.name} form={form}>
          <WeeklyBlocksField
            form={form}
            name="availability"
            label={t('members.detail.availabilityLabel')}
            hint={t('members.detail.availabilityHint')}
            optional
          />
        </FormPage>
      )}
    </WhenLoaded>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reloadProfile } from '../../api/account';
import { useAnswerInvitation } from '../../api/invitations';
import { Button, confirm, Inline, Row, Section, Text, toastError } from '../../components';
import { chooseFacility, chooseRole, useViewer, type Workplace } from '../../session';
import { space } from '../../theme';

function Invitation({
  place: { facilityId, name, areaText, invitedAs, deskOnly },
}: {
  place: Workplace;
}): ReactNode {
  const { t } = useTranslation();
  const { role } = useViewer();
  const { mutateAsync: answer, isPending } = useAnswerInvitation(facilityId);

  async function join(): Promise<void> {
    await answer('join');
    await reloadProfile();
    const teaches = invitedAs.includes('instructor') && (role === 'instructor' || invitedAs.length === 1);
    chooseRole(teaches ? 'instructor' : 'operator');
    chooseFacility(facilityId);
  }

  async function decline(): Promise<void> {
    const question = {
      title: t('invitations.declineTitle', { name }),
      message: t('invitations.declineMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('invitations.decline') })) await answer('decline');
  }

  return (
    <Row
      title={name}
      facts={[
        ...invitedAs.map((as) => t(as === 'manager' && deskOnly ? 'frontDesk.role' : `invitations.as.${as}`)),
        areaText,
      ]}
    >
      <Inline wrap style={{ marginTop: space.xs }}>
        <Button
          compact
          label={t('invitations.join')}
          spokenLabel={t('invitations.joinNamed', { name })}
          disabled={isPending}
          onPress={() => join().catch(toastError)}
        />
        <Button
          compact
          kind="quiet"
          label={t('invitations.decline')}
          spokenLabel={t('invitations.declineNamed', { name })}
          disabled={isPending}
          onPress={() => decline().catch(toastError)}
        />
      </Inline>
    </Row>
  );
}

/** The facilities that have added this person's contact as a manager or an instructor. */
export function Invitations(): ReactNode {
  const { t } = useTranslation();
  const places = useViewer().profile.workplaces.filter(({ invitedAs }) => invitedAs.length > 0);
  if (places.length === 0) return null;
  return (
    <Section title={t('invitations.title')}>
      {places.map((place) => (
        <Invitation key={place.facilityId} place={place} />
      ))}
      <Text variant="small" color="muted">
        {t('invitations.hint')}
      </Text>
    </Section>
  );
}

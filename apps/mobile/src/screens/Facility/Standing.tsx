import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFacilitySetup } from '../../api/facility';
import { useAnswerHandOver } from '../../api/invitations';
import { Banner, Button, confirm, Inline, Panel, Stack, Text, toast, toastError } from '../../components';
import { useFacility, useManages } from '../../session';

function NotApproved({ approval }: { approval: 'waiting' | 'suspended' }): ReactNode {
  const { t } = useTranslation();
  const reason = useFacilitySetup(useManages()).data?.suspensionReason;
  const message = t(`administration.standing.${approval}.message`);
  return (
    <Banner
      tone={approval === 'waiting' ? 'warning' : 'danger'}
      title={t(`administration.standing.${approval}.title`)}
      message={reason ? `${t('administration.because', { reason })}\n${message}` : message}
    />
  );
}

function Offer(): ReactNode {
  const { t } = useTranslation();
  const { facilityId, name } = useFacility();
  const { mutateAsync: answer, isPending } = useAnswerHandOver(facilityId);

  async function accept(): Promise<void> {
    const isSure = await confirm({
      title: t('invitations.offer.question', { name }),
      message: t('invitations.offer.consequence'),
      confirmLabel: t('invitations.offer.confirm'),
    });
    if (isSure) await answer('accept').then(() => toast(t('invitations.offer.accepted')), toastError);
  }

  return (
    <Panel padded>
      <Stack gap="sm">
        <Text variant="subheading">{t('invitations.offer.title')}</Text>
        <Text color="muted">{t('invitations.offer.message', { name })}</Text>
        <Inline wrap>
          <Button compact label={t('invitations.offer.accept')} disabled={isPending} onPress={accept} />
          <Button
            compact
            kind="quiet"
            label={t('invitations.decline')}
            disabled={isPending}
            onPress={() => answer('decline').then(() => toast(t('invitations.offer.declined')), toastError)}
          />
        </Inline>
      </Stack>
    </Panel>
  );
}

/** What an operator should know first: that the facility is not approved, is closed, or is on offer to them. */
export function Standing(): ReactNode {
  const { t } = useTranslation();
  const { approval, closed, offered } = useFacility();
  return (
    <>
      {approval !== 'approved' && <NotApproved approval={approval} />}
      {closed && <Banner tone="warning" message={t('facility.close.closed')} />}
      {offered && approval === 'approved' && <Offer />}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApproveFacility, type JudgedFacility } from '../../api/administration';
import { Button, Inline, Row, Stack, Text, toast, toastError } from '../../components';
import { formatMoment, joinFacts } from '../../locales';
import { SuspendButton } from './actions';

const TONES = { waiting: 'warning', approved: 'success', suspended: 'danger' } as const;

export function FacilityRow({ facility }: { facility: JudgedFacility }): ReactNode {
  const { t } = useTranslation();
  const { id, name, approval, description, suspensionReason: reason } = facility;
  const approving = useApproveFacility(id);
  return (
    <Row
      title={name}
      facts={[
        facility.areaText,
        formatMoment(facility.createdAt),
        facility.closed && t('administration.closed'),
      ]}
      pill={{ label: t(`administration.approval.${approval}`), tone: TONES[approval] }}
    >
      <Stack gap="sm">
        <Text selectable variant="small">
          {t('administration.owner', { owner: joinFacts([facility.ownerName, ...facility.ownerContacts]) })}
        </Text>
        {approval === 'waiting' && !!description && <Text variant="small">{description}</Text>}
        {!!reason && <Text variant="small">{t('administration.because', { reason })}</Text>}
        <Inline wrap>
          {approval !== 'approved' && (
            <Button
              compact
              label={t('administration.approve')}
              spokenLabel={joinFacts([t('administration.approve'), name])}
              busy={approving.isPending}
              onPress={() =>
                approving.mutateAsync().then(() => toast(t('administration.approved', { name })), toastError)
              }
            />
          )}
          {approval !== 'suspended' && (
            <SuspendButton facilityId={id} name={name} isWaiting={approval === 'waiting'} />
          )}
        </Inline>
      </Stack>
    </Row>
  );
}

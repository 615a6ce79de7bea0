import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerAboutRecord, useSeenRecords } from '../../api/ownRecords';
import { Button, Inline, Panel, Section, Stack, Text, toastError, Toggle } from '../../components';

/**
 * Asks about one record at a time, until each that a facility made with the user's contact has its answer.
 * Checkout gives the `facilityId` that is being bought from.
 */
export function WhoIsThis({ facilityId }: { facilityId?: string }): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswerAboutRecord();
  const records =
    useSeenRecords().data?.filter((seen) => !facilityId || seen.facilityId === facilityId) ?? [];
  const record = records.find(({ isMe }) => isMe === null);
  if (!record) return null;
  const getsPurchase = !!facilityId && !records.some(({ isMe }) => isMe);
  const { memberId, name, facilityName } = record;
  return (
    <Panel padded>
      <Stack gap="xs">
        <Text variant="subheading">{t('account.records.question', { name })}</Text>
        <Text variant="small" color="muted">
          {t('account.records.added', { facilityName })}
        </Text>
        {getsPurchase && <Text variant="small">{t('account.records.getsPurchase', { name })}</Text>}
      </Stack>
      <Inline wrap>
        {[true, false].map((isMe) => (
          <Button
            key={String(isMe)}
            grow
            kind={isMe ? 'secondary' : 'quiet'}
            label={t(isMe ? 'account.records.me' : 'account.records.notMe')}
            disabled={answer.isPending}
            onPress={() => answer.mutateAsync({ memberId, isMe }).catch(toastError)}
          />
        ))}
      </Inline>
    </Panel>
  );
}

/** Where an answer can be changed. */
export function RecordAnswers(): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswerAboutRecord();
  const records = useSeenRecords().data?.filter(({ joinedInApp }) => !joinedInApp) ?? [];
  if (records.length === 0) return null;
  return (
    <Section title={t('account.records.title')}>
      <Text variant="small" color="muted">
        {t('account.records.hint')}
      </Text>
      <Panel>
        {records.map(({ memberId, name, facilityName, isMe }) => (
          <Toggle
            key={memberId}
            label={t('account.records.at', { name, facilityName })}
            value={isMe === true}
            disabled={answer.isPending}
            onChange={(next) => void answer.mutateAsync({ memberId, isMe: next }).catch(toastError)}
          />
        ))}
      </Panel>
    </Section>
  );
}

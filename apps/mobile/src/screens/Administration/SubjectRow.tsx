import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { photoUrl } from '../../api/address';
import {
  useDismissReport,
  useSetHidden,
  type HiddenItem,
  type Report,
  type Subject,
} from '../../api/administration';
import { Button, Inline, Row, Stack, Stars, Text, toastError } from '../../components';
import { formatMoment } from '../../locales';
import { useNav } from '../../navigation';
import { corner } from '../../theme';
import { SuspendButton, useAskToHide } from './actions';

function HideButton(subject: Subject<'review' | 'photo'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      compact
      kind="danger"
      label={t(`administration.hide.${subject.kind}`)}
      onPress={useAskToHide(subject)}
    />
  );
}

function ShowButton(subject: Subject<'review' | 'photo'>): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useSetHidden(subject);
  return (
    <Button
      compact
      label={t('administration.showAgain')}
      busy={isPending}
      onPress={() => mutate(false, { onError: toastError })}
    />
  );
}

function Verdicts({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const { id, kind, subjectId, facilityId, facilityName, reason } = report;
  const dismissal = useDismissReport(id);
  return (
    <>
      {kind === 'photo' && (
        <Image
          source={photoUrl(subjectId)}
          accessibilityLabel={t('administration.kinds.photo')}
          contentFit="contain"
          contentPosition="left"
          style={styles.photo}
        />
      )}
      <Text variant="label">{t('administration.because', { reason })}</Text>
      <Inline wrap>
        {kind === 'facility' ? (
          <SuspendButton facilityId={facilityId} name={facilityName} />
        ) : (
          <HideButton kind={kind} subjectId={subjectId} />
        )}
        <Button
          compact
          label={t('administration.dismiss')}
          busy={dismissal.isPending}
          onPress={() => dismissal.mutate(undefined, { onError: toastError })}
        />
        <Button
          compact
          kind="quiet"
          label={t('administration.open')}
          onPress={() => go('FacilityDetail', { facilityId })}
        />
      </Inline>
    </>
  );
}

/** Something that was reported, or is hidden. */
export function SubjectRow({ entry }: { entry: Report | HiddenItem }): ReactNode {
  const { t } = useTranslation();
  const { kind, subjectId, facilityName, stars, text } = entry;
  const report = 'reason' in entry ? entry : undefined;
  return (
    <Row
      title={facilityName}
      facts={[t(`administration.kinds.${kind}`), report && formatMoment(report.createdAt)]}
    >
      <Stack gap="sm">
        {stars !== null && <Stars stars={stars} />}
        {!!text && <Text>{text}</Text>}
        {report ? (
          <Verdicts report={report} />
        ) : (
          kind !== 'facility' && <ShowButton kind={kind} subjectId={subjectId} />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', maxWidth: 320, aspectRatio: 16 / 9, borderRadius: corner.control },
});

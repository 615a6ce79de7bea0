import { MAX_PHOTO_CHARACTERS, MAX_PHOTO_MEGABYTES, MAX_PHOTOS } from '@facility/domain/photos';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '../../api';
import { photoUrl } from '../../api/address';
import { useAddPhoto, useRemovePhoto } from '../../api/facility';
import { Banner, Button, confirm, IconButton, Inline, Section, Text, toastError } from '../../components';
import { pickPhotos } from '../../permissions';
import { useFacility } from '../../session';
import { corner, useTheme } from '../../theme';

function Photo({ photoId, number }: { photoId: string; number: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const removal = useRemovePhoto();

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('facility.photos.removeTitle'),
      message: t('facility.photos.removeMessage'),
      confirmLabel: t('facility.photos.removeConfirm'),
      danger: true,
    });
    if (isSure) removal.mutate(photoId, { onError: toastError });
  }

  return (
    <View style={[styles.tile, { backgroundColor: colors.sunken }]}>
      <Image
        source={photoUrl(photoId)}
        accessibilityLabel={t('facility.photos.photo', { number })}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.corner, { backgroundColor: colors.card }]}>
        <IconButton
          icon="delete"
          color="danger"
          label={t('facility.photos.remove', { number })}
          disabled={removal.isPending}
          onPress={remove}
        />
      </View>
    </View>
  );
}

export function Photos({ photoIds }: { photoIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const upload = useAddPhoto();
  const [problem, setProblem] = useState<string>();
  const room = MAX_PHOTOS - photoIds.length;
  const limit = MAX_PHOTO_MEGABYTES;
  const isApproved = useFacility().approval === 'approved';
  const hint = room > 0 ? t('facility.photos.hint', { limit }) : t('facility.photos.full');

  /** One photo that is refused does not hold back the others. */
  async function add(): Promise<void> {
    setProblem(undefined);
    const fail = (error: unknown): void => setProblem(messageOf(error));
    for (const { base64 } of (await pickPhotos(room).catch(fail)) ?? []) {
      if (base64.length > MAX_PHOTO_CHARACTERS) setProblem(t('facility.photos.tooLarge', { limit }));
      else await upload.mutateAsync(base64).catch(fail);
    }
  }

  return (
    <Section
      title={t('facility.photos.title')}
      aside={t('facility.photos.count', { number: photoIds.length, limit: MAX_PHOTOS })}
    >
      {isApproved && photoIds.length > 0 && (
        <Inline wrap>
          {photoIds.map((photoId, index) => (
            <Photo key={photoId} photoId={photoId} number={index + 1} />
          ))}
        </Inline>
      )}
      {!!problem && <Banner tone="danger" message={problem} />}
      <Button
        icon="image"
        label={t('facility.photos.add')}
        busy={upload.isPending}
        disabled={!isApproved || room <= 0}
        onPress={add}
      />
      <Text variant="small" color="muted">
        {isApproved ? hint : t('administration.standing.needsApproval')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '48%',
    maxWidth: 166,
    aspectRatio: 4 / 3,
    borderRadius: corner.panel,
    overflow: 'hidden',
    alignItems: 'flex-end',
  },
  corner: { borderBottomLeftRadius: corner.panel },
});

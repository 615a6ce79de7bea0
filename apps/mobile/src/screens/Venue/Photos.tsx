import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { photoUrl } from '../../api/address';
import { Inline, Stack, Tappable } from '../../components';
import { corner, space, useTheme } from '../../theme';
import { ReportButton } from '../Administration/actions';

/** One large picture, and the others under it to choose from. */
export function Photos({ photoIds, name }: { photoIds: string[]; name: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [chosen, setChosen] = useState<string>();
  const shown = photoIds.find((photoId) => photoId === chosen) ?? photoIds[0];
  if (!shown) return null;
  const labelOf = (photoId: string): string =>
    t('venue.photo', { number: photoIds.indexOf(photoId) + 1, name });
  return (
    <Stack gap="sm">
      <Image
        source={photoUrl(shown)}
        accessibilityLabel={labelOf(shown)}
        style={[styles.large, { backgroundColor: colors.sunken }]}
      />
      <View style={[styles.report, { backgroundColor: colors.card }]}>
        <ReportButton kind="photo" subjectId={shown} />
      </View>
      {photoIds.length > 1 && (
        <Inline wrap>
          {photoIds.map((photoId) => (
            <Tappable
              key={photoId}
              aria-label={labelOf(photoId)}
              onPress={() => setChosen(photoId)}
              style={[styles.frame, { borderColor: photoId === shown ? colors.accent : 'transparent' }]}
            >
              <Image source={photoUrl(photoId)} accessibilityLabel={labelOf(photoId)} style={styles.small} />
            </Tappable>
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  large: { width: '100%', aspectRatio: 16 / 9, borderRadius: corner.card },
  report: { position: 'absolute', top: space.sm, right: space.sm, borderRadius: corner.control },
  frame: { padding: 2, borderWidth: 2, borderRadius: corner.control },
  small: { width: 56, height: 44, borderRadius: corner.control - 4 },
});

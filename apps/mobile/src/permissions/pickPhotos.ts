import * as ImagePicker from 'expo-image-picker';

/** Opens the system's picker, which hands over only what the user picks and so needs no permission. */
export async function pickPhotos(limit: number): Promise<{ base64: string; uri: string }[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    base64: true,
    quality: 0.8,
    // An iPhone's HEIC is turned into a JPEG.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  // A browser's file dialog has no limit of its own.
  return (result.assets ?? [])
    .slice(0, limit)
    .flatMap(({ base64, uri }) => (base64 ? [{ base64, uri }] : []));
}

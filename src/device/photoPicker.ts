import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '@/services/photos';

import { encodePhoto } from './encodePhoto';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

async function encodePickedPhoto(result: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const originalUri = result.assets?.[0]?.uri;
  if (originalUri === undefined) return { status: 'cancelled' };

  const uri = await encodePhoto(originalUri);
  // The picker's cached copy has the full size and the GPS tags.
  if (originalUri.startsWith(Paths.cache.uri)) new File(originalUri).delete();
  return { status: 'picked', uri };
}

/** On Android 9 and earlier, launchCameraAsync rejects when storage access is denied. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function pickFromCamera(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };

  try {
    return await encodePickedPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

/** The system's picker runs outside the app and needs no permission. */
async function pickFromLibrary(): Promise<PhotoPickResult> {
  return encodePickedPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}

async function getPendingPhotoUri(): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result) return null;
  if ('code' in result)
    throw new Error(`Pending photo failed with ${result.code}: ${result.message}`);

  const photo = await encodePickedPhoto(result);
  return photo.status === 'picked' ? photo.uri : null;
}

export const photoPicker: PhotoPicker = {
  pickPhoto: (source) => (source === 'camera' ? pickFromCamera() : pickFromLibrary()),
  getPendingPhotoUri,
};

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** Every uri is a temporary JPEG of about 1280 px with no metadata. */
export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** The photo that was taken while Android had killed the app. */
  getPendingPhotoUri: () => Promise<string | null>;
}

/** Rows hold only a photo's fileName, because iOS changes the container path on update. */
export interface PhotoStore {
  /** Copies the file at uri into permanent storage and resolves to a new unique fileName. */
  savePhoto: (uri: string) => Promise<string>;
  /** Stores base64 JPEG data and resolves to a new unique fileName. */
  saveBase64: (base64: string) => Promise<string>;
  /** Resolves to null when fileName does not exist, as after an Android cloud restore. */
  readBase64: (fileName: string) => Promise<string | null>;
  getUri: (fileName: string) => string;
  listFileNames: () => Promise<string[]>;
  /** Does nothing when fileName does not exist. */
  deletePhoto: (fileName: string) => Promise<void>;
}

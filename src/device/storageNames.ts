// Installed apps and the Android backup rules depend on these names. A change needs a migration.
export const DATABASE_FILE_NAME = 'penside.db';
export const PHOTO_DIRECTORY_NAME = 'photos';

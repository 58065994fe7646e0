import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PX = 1280;
const JPEG_QUALITY = 0.8;

/** Writes the image at uri as a downscaled temporary JPEG. Decoding drops EXIF and GPS data. */
export async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded camera image holds tens of megabytes until it is released.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    // The picker's own width and height can be 0, so the size is read from the decoded image.
    const original = await context.renderAsync();
    nativeObjects.push(original);

    const { width, height } = original;
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    }
    const resized = await context.renderAsync();
    nativeObjects.push(resized);

    const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return jpeg.uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

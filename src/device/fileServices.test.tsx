import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { DAY_MS, HOUR_MS } from '@/domain/time';

import { files } from './files';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { printer } from './printer';

const ENCODED_URI = 'file:///encoded.jpg';
const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: ENCODED_URI })),
  release: jest.fn(),
};
const mockContext = { renderAsync: async () => mockImage, resize: jest.fn(), release: jest.fn() };

// The preset runs expo-file-system on the library's own in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const imagePicker = jest.mocked(ImagePicker);

function createCacheFile(fileName: string, text = 'content'): File {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file;
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe('photoPicker', () => {
  function createPickerResult(width = 4000, height = 3000): ImagePicker.ImagePickerResult {
    Object.assign(mockImage, { width, height });
    return {
      canceled: false,
      assets: [{ uri: createCacheFile('original.heic').uri, width, height }],
    };
  }

  function setCameraPermission(granted: boolean): void {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      granted,
    } as ImagePicker.PermissionResponse);
  }

  it.each([
    { width: 4000, height: 3000, expectedSizes: [{ width: 1280 }] },
    { width: 3000, height: 4000, expectedSizes: [{ height: 1280 }] },
    { width: 800, height: 600, expectedSizes: [] },
  ])('limits a $width x $height photo to 1280 px', async ({ width, height, expectedSizes }) => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(width, height));

    await photoPicker.pickPhoto('library');

    expect(mockContext.resize.mock.calls.flat()).toEqual(expectedSizes);
  });

  it('re-encodes even a small photo as JPEG', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(800, 600));

    expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'picked', uri: ENCODED_URI });
    expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it("deletes the picker's cached original", async () => {
    setCameraPermission(true);
    imagePicker.launchCameraAsync.mockResolvedValue(createPickerResult());

    await photoPicker.pickPhoto('camera');

    expect(Paths.cache.list()).toEqual([]);
  });

  it('reports a cancellation', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  it('reports denied camera access', async () => {
    setCameraPermission(false);

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('reports denied storage access, which the camera needs on Android 9', async () => {
    setCameraPermission(true);
    imagePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      }),
    );

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('re-encodes the photo that was pending when Android killed the app', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult());

    expect(await photoPicker.getPendingPhotoUri()).toBe(ENCODED_URI);
  });
});

describe('photoStore', () => {
  it('copies a photo into the document directory and returns its file name', async () => {
    const fileName = await photoStore.savePhoto(createCacheFile('photo.jpg', 'pixels').uri);

    expect(await new File(Paths.document, 'photos', fileName).text()).toBe('pixels');
  });

  it('rejects when the copy fails', async () => {
    await expect(photoStore.savePhoto(new File(Paths.cache, 'purged.jpg').uri)).rejects.toThrow(
      'does not exist',
    );
  });

  it('reads back base64 data', async () => {
    const fileName = await photoStore.saveBase64('/9j/4AAQ');

    expect(await photoStore.readBase64(fileName)).toBe('/9j/4AAQ');
  });

  it('reads a missing photo as null', async () => {
    expect(await photoStore.readBase64('missing.jpg')).toBeNull();
  });

  it('lists no photo on a fresh install', async () => {
    expect(await photoStore.listFileNames()).toEqual([]);
  });

  it('deletes only the named photo', async () => {
    const firstFileName = await photoStore.saveBase64('AAAA');
    const secondFileName = await photoStore.saveBase64('AAAA');

    await photoStore.deletePhoto(firstFileName);

    expect(await photoStore.listFileNames()).toEqual([secondFileName]);
  });

  it('does not delete a file outside the photo directory', async () => {
    const database = new File(Paths.document, 'SQLite', 'penside.db');
    database.create({ intermediates: true });

    await photoStore.deletePhoto('../SQLite/penside.db');

    expect(database.exists).toBe(true);
  });
});

describe('files.pickFile', () => {
  function selectFile(file: File | null): void {
    const pickFileAsync: jest.SpyInstance = jest.spyOn(File, 'pickFileAsync');
    pickFileAsync.mockResolvedValue({ canceled: file === null, result: file });
  }

  it('resolves to null on cancellation', async () => {
    selectFile(null);

    expect(await files.pickFile()).toBeNull();
  });

  it('returns the name and size of the latest selection', async () => {
    selectFile(createCacheFile('first.csv'));
    await files.pickFile();
    selectFile(createCacheFile('second.csv', 'tag,pen'));

    expect(await files.pickFile()).toMatchObject({ name: 'second.csv', sizeBytes: 7 });
  });

  it('reads a shorter range at the end of the file', async () => {
    selectFile(createCacheFile('herd.csv', 'tag,pen'));
    const file = await files.pickFile();

    expect(new TextDecoder().decode(await file?.readBytes(4, 100))).toBe('pen');
  });
});

describe('files.createOutputFile', () => {
  async function shareFile(fileName: string, chunks: string[] = []): Promise<File> {
    const output = await files.createOutputFile(fileName, 'text/csv');
    for (const chunk of chunks) await output.appendText(chunk);
    await output.share();
    return getSharedFile();
  }

  it('keeps the appended text readable after the share sheet closes', async () => {
    const file = await shareFile('herd.csv', ['name\n', 'Zoë\n']);

    expect(await file.text()).toBe('name\nZoë\n');
  });

  it('replaces a file with the same name', async () => {
    await shareFile('herd.csv', ['old']);

    const file = await shareFile('herd.csv', ['new']);

    expect(await file.text()).toBe('new');
  });

  it('replaces path separators in the name', async () => {
    expect((await shareFile('24/101.csv')).name).toBe('24-101.csv');
  });

  it.each([
    { ageMs: HOUR_MS, expectedNames: ['first.csv', 'second.csv'] },
    { ageMs: DAY_MS + 1, expectedNames: ['second.csv'] },
  ])('retains $expectedNames when shares are $ageMs ms apart', async ({ ageMs, expectedNames }) => {
    const firstFile = await shareFile('first.csv');
    jest.useFakeTimers({ now: Number(firstFile.lastModified) + ageMs });

    const secondFile = await shareFile('second.csv');

    expect(secondFile.parentDirectory.list().map((file) => file.name)).toEqual(expectedNames);
  });
});

describe('printer', () => {
  it('shares the PDF under the requested name', async () => {
    const { uri } = createCacheFile('generated.pdf', '%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

    await printer.sharePdf('Do not ship.pdf', '<p>A-101</p>');

    expect(getSharedFile().name).toBe('Do not ship.pdf');
    expect(await getSharedFile().text()).toBe('%PDF');
  });
});

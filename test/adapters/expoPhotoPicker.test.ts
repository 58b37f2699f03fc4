import { requireNativeModule } from 'expo';
import { expoPhotoPicker } from '@/adapters/expo/expoPhotoPicker';

// The library's JavaScript runs unchanged over this fake of its native module.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const picker = {
    getMediaLibraryPermissionsAsync: jest.fn(),
    requestMediaLibraryPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
  };
  return {
    ...core,
    requireNativeModule: name =>
      name === 'ExponentImagePicker' ? picker : core.requireNativeModule(name),
  };
});

const nativeModule = requireNativeModule('ExponentImagePicker');

const COPY_URI = 'file:///cache/ImagePicker/1.heic';

/** Makes the picker return one photo with `exif`, which it reads only on request. */
function selectPhoto(exif) {
  nativeModule.launchImageLibraryAsync.mockImplementation(async options => ({
    canceled: false,
    assets: [
      { uri: COPY_URI, width: 0, height: 0, exif: options.exif ? exif : null },
    ],
  }));
}

describe.each([
  ['hasPermission', 'getMediaLibraryPermissionsAsync'],
  ['requestPermission', 'requestMediaLibraryPermissionsAsync'],
])('%s', (methodName, nativeMethodName) => {
  it.each([
    { status: 'granted', accessPrivileges: 'all', granted: true },
    { status: 'granted', accessPrivileges: 'limited', granted: true },
    { status: 'denied', accessPrivileges: 'none', granted: false },
  ])('returns $granted for $accessPrivileges access', async response => {
    nativeModule[nativeMethodName].mockResolvedValue(response);

    expect(await expoPhotoPicker[methodName]()).toBe(response.granted);
  });
});

describe('pickPhotos', () => {
  it('requests unconverted copies of several images', async () => {
    selectPhoto({});

    await expoPhotoPicker.pickPhotos(50);

    expect(nativeModule.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 50,
      exif: true,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  it('returns no EXIF tag except DateTimeOriginal', async () => {
    selectPhoto({
      DateTime: '2026:08:01 10:00:00',
      DateTimeOriginal: '2026:07:04 23:30:00',
      GPSLatitude: 51.5,
    });

    expect(await expoPhotoPicker.pickPhotos(1)).toEqual([
      { uri: COPY_URI, exifDateTime: '2026:07:04 23:30:00' },
    ]);
  });

  it.each([null, {}])(
    'returns no capture time for the EXIF data %j',
    async exif => {
      selectPhoto(exif);

      expect(await expoPhotoPicker.pickPhotos(1)).toEqual([
        { uri: COPY_URI, exifDateTime: null },
      ]);
    }
  );

  it('returns an empty array on cancel', async () => {
    nativeModule.launchImageLibraryAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });

    expect(await expoPhotoPicker.pickPhotos(1)).toEqual([]);
  });
});

import { ImageManipulator } from 'expo-image-manipulator';
import { expoImageEncoder } from '@/adapters/expo/expoImageEncoder';
import { getStoredSize } from '@/domain/photoImport';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {},
  SaveFormat: { JPEG: 'jpeg' },
}));

const OUTPUT_URI = 'file:///cache/ImageManipulator/1.jpg';

/**
 * Behaves as the native module does: it applies the EXIF orientation on load,
 * resizes to any size, and holds each object in memory until its release.
 */
function installFakeManipulator({
  width = 800,
  height = 600,
  orientation = 1,
  failingStep = null,
}) {
  const state = { unreleasedObjects: new Set(), saveOptions: null };

  function createSharedObject(members) {
    const object = {
      ...members,
      release: () => state.unreleasedObjects.delete(object),
    };
    state.unreleasedObjects.add(object);
    return object;
  }

  function runStep(step) {
    if (step === failingStep) throw new Error(`${step} failed`);
  }

  function createImage(size) {
    return createSharedObject({
      ...size,
      async saveAsync(options) {
        if (!state.unreleasedObjects.has(this))
          throw new Error('image was already released');
        runStep('save');
        state.saveOptions = options;
        return { uri: OUTPUT_URI, ...size, base64: null };
      },
    });
  }

  ImageManipulator.manipulate = () => {
    let size =
      orientation >= 5 ? { width: height, height: width } : { width, height };
    let pendingStep = 'decode';
    return createSharedObject({
      resize(targetSize) {
        size = targetSize;
        pendingStep = 'resize';
      },
      async renderAsync() {
        runStep(pendingStep);
        return createImage(size);
      },
    });
  };
  return state;
}

function encodeSource() {
  return expoImageEncoder.encodeJpeg('file:///cache/ImagePicker/1.heic', {
    quality: 0.85,
    getTargetSize: getStoredSize,
  });
}

it('resizes a rotated photo by its upright size', async () => {
  installFakeManipulator({ width: 4032, height: 3024, orientation: 6 });

  expect(await encodeSource()).toEqual({
    uri: OUTPUT_URI,
    width: 1536,
    height: 2048,
  });
});

it('does not upscale a small photo', async () => {
  installFakeManipulator({ width: 800, height: 600 });

  expect(await encodeSource()).toMatchObject({ width: 800, height: 600 });
});

it('saves a JPEG at the requested quality', async () => {
  const state = installFakeManipulator({});

  await encodeSource();

  expect(state.saveOptions).toEqual({ format: 'jpeg', compress: 0.85 });
});

it('releases every native object after a success', async () => {
  const state = installFakeManipulator({});

  await encodeSource();

  expect(state.unreleasedObjects.size).toBe(0);
});

it.each(['decode', 'resize', 'save'])(
  'releases every native object after a failed %s',
  async failingStep => {
    const state = installFakeManipulator({ failingStep });

    await expect(encodeSource()).rejects.toThrow(`${failingStep} failed`);
    expect(state.unreleasedObjects.size).toBe(0);
  }
);

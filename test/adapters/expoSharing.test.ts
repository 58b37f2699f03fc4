import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { expoSharing } from '@/adapters/expo/expoSharing';

jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(),
  shareAsync: jest.fn(),
}));

const FILE_URI = 'file:///cache/export.zip';
const FILE_TYPE = { mimeType: 'application/zip', uti: 'public.zip-archive' };

it.each([true, false])('reports an availability of %s', async isAvailable => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(isAvailable);

  expect(await expoSharing.isAvailable()).toBe(isAvailable);
});

it('passes the file type under the option names of expo-sharing', async () => {
  await expoSharing.shareFile(FILE_URI, FILE_TYPE);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/export.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

it('rejects when the share sheet fails to open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share'));

  await expect(expoSharing.shareFile(FILE_URI, FILE_TYPE)).rejects.toThrow(
    'Failed to share'
  );
});

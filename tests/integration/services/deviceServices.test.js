import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { files } from '../../../src/services/files';
import { location } from '../../../src/services/location';

jest.mock('expo-document-picker');
jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-sharing');

function createCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(text);
  return file;
}

describe('location', () => {
  test.each([
    [
      'a position',
      true,
      async () => ({ coords: { latitude: -33.9, longitude: 151.2 } }),
      { lat: -33.9, lon: 151.2 },
    ],
    ['a denial', false, undefined, { failure: 'denied' }],
    [
      'services that are off',
      true,
      () => Promise.reject(new Error('Location services are disabled')),
      { failure: 'unavailable' },
    ],
    ['a timeout', true, () => new Promise(() => {}), { failure: 'timeout' }],
  ])('reports %s', async (title, granted, getPosition, expectedResult) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getCurrentPositionAsync.mockImplementation(getPosition);

    const result = location.readPosition();
    await jest.advanceTimersByTimeAsync(15000);

    expect(await result).toEqual(expectedResult);
  });
});

describe('files', () => {
  test('a second share under one name replaces the first file', async () => {
    await files.shareFile({
      fileName: 'backup.json',
      mimeType: 'application/json',
      text: 'first version',
    });

    await files.shareFile({
      fileName: 'backup.json',
      mimeType: 'application/json',
      text: 'second',
    });

    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('second');
  });

  test('a PDF is shared under its own name', async () => {
    printToFileAsync.mockResolvedValue({ uri: createCacheFile('0f3a.pdf', '%PDF').uri });

    await files.sharePdf({ fileName: 'Dipwell-report.pdf', html: '<p>Report</p>' });

    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect([sharedFile.name, await sharedFile.text()]).toEqual(['Dipwell-report.pdf', '%PDF']);
  });

  test('a picked file gives its size and text', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: createCacheFile('picked.json', '{}').uri }],
    });

    const { sizeBytes, readText } = await files.pickFile();

    expect([sizeBytes, await readText()]).toEqual([2, '{}']);
  });

  test('a cancelled pick gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});

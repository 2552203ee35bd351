import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { saveCsv } from '../src/services/files/deviceFiles';
import { pickCsv } from '../src/services/files/pickCsv';

const mockDisk = new Map<string, Uint8Array>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts: string[]) => {
    const uri = parts.join('/');
    return {
      uri,
      arrayBuffer: () => Promise.resolve(mockDisk.get(uri)?.buffer),
      write: (bytes: Uint8Array) => mockDisk.set(uri, bytes),
      delete: () => mockDisk.delete(uri),
    };
  }),
}));

const BYTES = Uint8Array.of(0x4a, 0x6f, 0x73, 0xe9);

function pick(size: number): void {
  const asset = { uri: 'file:///cache/copy.csv', name: 'clients.csv', size, lastModified: 0 };
  mockDisk.set(asset.uri, BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => mockDisk.clear());

test('a chosen file is read as bytes, and its copy is removed', async () => {
  pick(BYTES.length);
  expect(await pickCsv()).toEqual({ name: 'clients.csv', bytes: BYTES.buffer });
  expect(mockDisk.size).toBe(0);
});

test('a file past the limit is refused before it is read', async () => {
  pick(21 * 2 ** 20);
  await expect(pickCsv()).rejects.toThrow();
});

test('an export goes to the share sheet', async () => {
  await saveCsv('contacts.csv', BYTES.buffer);
  expect(mockDisk.get('file:///cache/contacts.csv')).toEqual(BYTES);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/contacts.csv', expect.anything());
});

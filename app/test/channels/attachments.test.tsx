import type { Attachment } from '@home-care-crm/core/conversations/message';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { useState, type ReactElement } from 'react';
import { AttachButton } from '../../src/components/attachments/AttachButton';
import { DraftFiles } from '../../src/components/attachments/DraftFiles';
import { MessageFiles } from '../../src/components/attachments/MessageFiles';
import { toast } from '../../src/components/common/Toasts';
import { useFileUploads } from '../../src/hooks/attachments/useFileUploads';
import { signOutListeners } from '../../src/services/session/session';
import { answerRequests } from '../support/answerRequests';
import { renderSignedIn } from '../support/renderSignedIn';

const mockDisk = new Set<string>();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../src/components/common/Toasts', () => ({ Toasts: () => null, toast: jest.fn() }));
jest.mock('../../src/services/session/tokens', () => ({
  ...jest.requireActual<object>('../../src/services/session/tokens'),
  currentAccessToken: () => Promise.resolve('token'),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    exists = true;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map(part => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    arrayBuffer = (): Promise<ArrayBuffer> => Promise.resolve(new ArrayBuffer(4));
    create = jest.fn();
    write = (): unknown => mockDisk.add(this.uri);
    delete = (): void => mockDisk.clear();
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

function Draft(): ReactElement {
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const uploads = useFileUploads({
    count: attachments.length,
    onUploaded: file => setAttachments([...attachments, file]),
  });
  return (
    <>
      <AttachButton uploads={uploads} />
      <DraftFiles attachments={attachments} uploads={uploads} onRemove={jest.fn()} />
    </>
  );
}

test('a phone uploads the photos that fit, and says which one did not', async () => {
  const stored = { id: 'a1', name: 'stairs.jpg', mimeType: 'image/jpeg', size: 4 };
  const seen = answerRequests(() => [201, stored]);
  const photo = { uri: 'file:///stairs.jpg', fileName: 'stairs.jpg', width: 1, height: 1 };
  const huge = { ...photo, uri: 'file:///huge.jpg', fileName: 'huge.jpg', fileSize: 11 * 2 ** 20 };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [huge, photo] });
  renderSignedIn(<Draft />);

  fireEvent.press(screen.getByLabelText('Attach a file'));
  fireEvent.press(screen.getByText('Photo library'));
  expect(await screen.findByLabelText('Remove stairs.jpg')).toBeTruthy();
  await screen.findByLabelText('stairs.jpg');
  expect(seen.filter(({ route }) => route.includes('/attachments'))).toHaveLength(1);
  expect(toast).toHaveBeenCalledWith('huge.jpg: It is larger than the limit of 10 MB.', {
    tone: 'danger',
  });
});

test('a PDF goes to the share sheet, and signing out takes it off the phone', async () => {
  answerRequests(() => [200, new ArrayBuffer(4)]);
  const plan = { id: 'a2', name: 'Care plan.pdf', mimeType: 'application/pdf', size: 4 };
  const uri = 'file:///cache/attachments/a2/Care plan.pdf';
  renderSignedIn(<MessageFiles attachments={[plan]} />);

  fireEvent.press(screen.getByLabelText('Save Care plan.pdf'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: plan.mimeType }));
  expect(mockDisk).toContain(uri);
  await Promise.all(signOutListeners.notify('chosen').map(done => Promise.resolve(done)));
  expect(mockDisk.size).toBe(0);
});

import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { FileSource, PickedFile } from '../../types/pickedFile';

async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    quality: 0.8,
    // JPEG rather than an iPhone's HEIC, which most browsers cannot draw.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? 'photo',
    size: fileSize,
  }));
}

async function pickDocuments(): Promise<PickedFile[]> {
  const type = ['image/*', 'application/pdf', 'audio/*'];
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return assets ?? [];
}

export const pickFiles = (source: FileSource): Promise<PickedFile[]> =>
  source === 'photos' ? pickPhotos() : pickDocuments();

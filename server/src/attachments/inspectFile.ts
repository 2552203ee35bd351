import { Refusal } from '../platform/errors';

/** No SVG or HTML: nothing here can carry a script into a page. */
const ACCEPTED =
  /^(image\/(jpeg|png|apng|gif|webp|avif|heic|heif)|application\/pdf|audio\/(mpeg|mp4|x-m4a|aac|wav|ogg|flac|amr))(;|$)/;
const LONGEST_NAME = 120;

export interface InspectedFile {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

/** A name that is safe to save under: no folders, no hidden characters, and its true extension. */
export function safeFileName(given: string, extension: string): string {
  const plain = (given.split(/[/\\]/).at(-1) ?? '').replace(/[\p{C}<>:"|?*]/gu, '');
  const stem = plain.replace(/\.[a-z][a-z\d]{1,3}$/i, '').replace(/^[\s.]+/, '');
  return `${[...stem].slice(0, LONGEST_NAME).join('').trim() || 'file'}.${extension}`;
}

/** Types a file by its content, whatever its name or its sender claims. */
export async function inspectFile(bytes: Buffer, name = ''): Promise<InspectedFile> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mimeType = ACCEPTED.exec(type?.mime ?? '')?.[1];
  if (type && mimeType) return { name: safeFileName(name, type.ext), mimeType, bytes };
  throw new Refusal(422, 'unsupported_file', {
    en: 'Only photos, PDFs and audio can be sent. Save the file as one of those.',
    es: 'Solo se pueden enviar fotos, PDF y audio. Guarda el archivo en uno de esos formatos.',
  });
}

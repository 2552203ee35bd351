export interface PickedFile {
  uri: string;
  name: string;
  size?: number;
}

export type FileSource = 'photos' | 'files';

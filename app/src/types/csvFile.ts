export interface CsvFile {
  name: string;
  bytes: ArrayBuffer;
}

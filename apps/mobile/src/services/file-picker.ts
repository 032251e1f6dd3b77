export interface PickedFile {
  /** Readable by `MediaUploader` until the next file is picked. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Opens the system's picker for a CSV or XLSX file. Resolves to undefined if it is dismissed. */
  pickSpreadsheet(): Promise<PickedFile | undefined>;
}

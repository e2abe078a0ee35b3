export interface FileToSave {
  name: string;
  mimeType: string;
  /** Text is saved as UTF-8. */
  content: string | ArrayBuffer;
}

export interface PickedFile {
  name: string;
  /** In bytes. Known before reading, so that a huge file need never be loaded. */
  size: number;
  read(): Promise<ArrayBuffer>;
}

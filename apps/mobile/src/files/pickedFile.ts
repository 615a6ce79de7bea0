export interface PickedFile {
  fileName: string;
  /** Null if it is larger than was asked for, and so was not read. */
  base64: string | null;
}

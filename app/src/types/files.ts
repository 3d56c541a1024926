export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface PrintedPage {
  html: string;
  /** In points. */
  margin: number;
  landscape?: boolean;
}

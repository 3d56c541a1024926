export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

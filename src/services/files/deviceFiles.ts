export type SharedDownload = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
};

export type PickedFile = { name: string; size: number; readBytes(): Promise<Uint8Array> };

/** Downloads into the app's cache directory, which the system may empty at any time. */
export type DeviceFiles = {
  /** Returns the URI of a local copy of the immutable file at `url`, downloading it only once. */
  cacheFile(url: string): Promise<string>;
  /** Downloads a file and offers it through the system's share sheet. */
  shareDownload(download: SharedDownload): Promise<void>;
  deleteDownloads(): Promise<void>;
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

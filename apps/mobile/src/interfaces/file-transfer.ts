export interface FileTransfer {
  /** Deletes every downloaded file and cached image. */
  clearDownloads(): Promise<void>;
}

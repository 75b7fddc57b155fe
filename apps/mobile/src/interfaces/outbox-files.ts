/** Durable storage for the photos of queued items and the files of document uploads. */
export interface OutboxFiles {
  /** Copies the file at `sourceUri`, replacing any file with `fileName`. */
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  /** Do not store the result: iOS moves the app's directories on an update. */
  getFileUri(fileName: string): string;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): void;
}

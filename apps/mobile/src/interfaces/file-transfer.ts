export interface UploadRequest {
  url: string;
  accessToken: string;
  fields: Record<string, string>;
  fileUri: string;
  /** Receives the share sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface DownloadTarget {
  communityId: string;
  url: string;
  fileName: string;
}

export interface DownloadProgress {
  receivedBytes: number;
  /** Null for a file that the server sends while it is still making it. */
  totalBytes: number | null;
}

export interface DownloadControls {
  signal?: AbortSignal;
  onProgress?: (progress: DownloadProgress) => void;
}

export interface DownloadedFile {
  uri: string;
  name: string;
}

/** A failed transfer throws an `ApiError`, so that `runWithAccessToken` can refresh an expired token. */
export interface FileTransfer {
  /** Posts `fields` and then the file as `multipart/form-data`, and returns the response text. */
  uploadFile(request: UploadRequest): Promise<string>;
  downloadFile(request: DownloadTarget & DownloadControls, accessToken: string): Promise<DownloadedFile>;
  /** Returns the copy that an earlier `downloadFile` left on this device, if any. */
  findDownload(target: DownloadTarget): Promise<DownloadedFile | null>;
  /** Opens the system's viewer. */
  previewFile(file: DownloadedFile): Promise<void>;
  /** Opens the system's share sheet, which also saves and prints. */
  shareFile(file: DownloadedFile): Promise<void>;
  /** Deletes the downloads of `communityId`, or without it all of them, and every cached image. */
  clearDownloads(communityId?: string): Promise<void>;
}

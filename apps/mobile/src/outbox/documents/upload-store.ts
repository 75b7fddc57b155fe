import { documentFields } from '@hoa/contract';
import * as v from 'valibot';
import type { Services } from '../../interfaces/services';
import { createObservable, type Observable } from '../../observable';
import { createStoredList } from '../stored-list';

const UPLOAD_FORMAT_VERSION = 1;

const uploadSchema = v.object({
  /** Names the saved file and becomes the document's id, so a retry after a lost response creates nothing twice. */
  id: v.string(),
  communityId: v.string(),
  ...documentFields,
  /** The name of the picked file. Uploads that version 1.0 of the app stored lack it. */
  fileName: v.optional(v.string()),
  /** The server's answer to the last attempt. Absent when none arrived, as when the app was closed meanwhile. */
  failure: v.optional(v.object({ message: v.string(), isTemporary: v.boolean() })),
});

/** A document that the server has not confirmed. */
export type DocumentUpload = v.InferOutput<typeof uploadSchema>;

/** One user's uploads, newest first. */
export interface UploadStore {
  getUploads: () => DocumentUpload[];
  subscribe: (onChange: () => void) => () => void;
  /** Also saves a copy of the file at `fileUri`. */
  addUpload: (upload: DocumentUpload, fileUri: string) => Promise<void>;
  setFailure: (uploadId: string, failure: DocumentUpload['failure']) => void;
  /** Also deletes the saved file. */
  removeUpload: (uploadId: string) => void;
  removeAllUploads: () => void;
  /** The fraction sent, or null while the upload is not running. A change does not notify `subscribe`. */
  getProgress: (uploadId: string) => Observable<number | null>;
}

export function createUploadStore({ keyValueStorage, outboxFiles }: Services, userId: string): UploadStore {
  const storageKey = `document-uploads.v${UPLOAD_FORMAT_VERSION}.${userId}`;
  const uploads = createStoredList<DocumentUpload>(keyValueStorage, storageKey, uploadSchema);
  const progressById = new Map<string, Observable<number | null>>();

  function removeUpload(uploadId: string): void {
    uploads.setValue(uploads.getValue().filter(({ id }) => id !== uploadId));
    outboxFiles.deleteFile(uploadId);
  }

  return {
    getUploads: uploads.getValue,
    subscribe: uploads.subscribe,
    async addUpload(upload, fileUri) {
      await outboxFiles.saveFile(fileUri, upload.id);
      uploads.setValue([upload, ...uploads.getValue()]);
    },
    setFailure: (uploadId, failure) =>
      uploads.setValue(
        uploads.getValue().map((upload) => (upload.id === uploadId ? { ...upload, failure } : upload)),
      ),
    removeUpload,
    removeAllUploads: () => uploads.getValue().forEach(({ id }) => removeUpload(id)),
    getProgress(uploadId) {
      const progress = progressById.get(uploadId) ?? createObservable<number | null>(null);
      progressById.set(uploadId, progress);
      return progress;
    },
  };
}

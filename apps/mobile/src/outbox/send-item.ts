import { buildHttpRequest, endpoints } from '@hoa/contract';
import * as v from 'valibot';
import { uploadFile, type UploadSource } from '../components/files/upload-file';
import type { Services } from '../interfaces/services';
import type { UserSession } from '../session/user-session';
import type { OutboxItem } from './items';
import { cacheAttachments, cacheRequest, cacheViolationPhoto, type Dispatch } from './record-cache';

interface SendContext {
  services: Services;
  session: UserSession;
  dispatch: Dispatch;
}

/** Sends `item` and caches the result. Only a response that matches the contract counts as a confirmation. */
export async function sendItem(
  { services, session, dispatch }: SendContext,
  item: OutboxItem,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { id, communityId } = item;
  const buildSource = (fileName: string): UploadSource => ({
    fileUri: services.outboxFiles.getFileUri(fileName),
    onProgress,
  });
  switch (item.type) {
    case 'request': {
      const key = { communityId, requestId: id };
      const { unitId, requestTitle: title, category, location, description } = item;
      const input = { id, communityId, unitId, title, category, location, description };
      const body = await session.sendRequest(buildHttpRequest(endpoints.createRequest, input));
      return cacheRequest(dispatch, key, v.parse(endpoints.createRequest.response, body));
    }
    case 'comment': {
      const key = { communityId, requestId: item.requestId };
      const endpoint = endpoints.createRequestComment;
      const body = await session.sendRequest(buildHttpRequest(endpoint, { ...key, id, text: item.text }));
      return cacheAttachments(dispatch, key, { comments: [v.parse(endpoint.response, body)] });
    }
    case 'photo': {
      const key = { communityId, requestId: item.requestId };
      const endpoint = endpoints.uploadRequestPhoto;
      const body = await uploadFile(services, session, endpoint, { ...key, id }, buildSource(item.fileName));
      return cacheAttachments(dispatch, key, { photos: [v.parse(endpoint.response, body)] });
    }
    case 'violation_photo': {
      const key = { communityId, violationId: item.violationId };
      const endpoint = endpoints.uploadViolationPhoto;
      const body = await uploadFile(services, session, endpoint, { ...key, id }, buildSource(item.fileName));
      return cacheViolationPhoto(dispatch, key, v.parse(endpoint.response, body));
    }
  }
}

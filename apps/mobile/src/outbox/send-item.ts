import { buildHttpRequest, endpoints } from '@hoa/contract';
import * as v from 'valibot';
import { uploadFile } from '../components/files/upload-file';
import type { Services } from '../interfaces/services';
import type { UserSession } from '../session/user-session';
import type { OutboxItem } from './items';
import { cacheAttachments, cacheRequest, type Dispatch } from './request-cache';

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
  const { id, communityId, requestId } = item;
  const key = { communityId, requestId };
  switch (item.type) {
    case 'request': {
      const { unitId, requestTitle: title, category, location, description } = item;
      const input = { id, communityId, unitId, title, category, location, description };
      const body = await session.sendRequest(buildHttpRequest(endpoints.createRequest, input));
      return cacheRequest(dispatch, key, v.parse(endpoints.createRequest.response, body));
    }
    case 'photo': {
      const source = { fileUri: services.outboxFiles.getFileUri(item.fileName), onProgress };
      const body = await uploadFile(services, session, endpoints.uploadRequestPhoto, { ...key, id }, source);
      return cacheAttachments(dispatch, key, {
        photos: [v.parse(endpoints.uploadRequestPhoto.response, body)],
      });
    }
    case 'comment': {
      const input = { ...key, id, text: item.text };
      const body = await session.sendRequest(buildHttpRequest(endpoints.createRequestComment, input));
      return cacheAttachments(dispatch, key, {
        comments: [v.parse(endpoints.createRequestComment.response, body)],
      });
    }
  }
}

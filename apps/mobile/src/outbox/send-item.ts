import { buildHttpRequest, endpoints, type StoredPhoto, type ThreadComment } from '@hoa/contract';
import * as v from 'valibot';
import { cache } from '../api/cache';
import { invalidateQueries } from '../api/invalidation';
import { uploadFile, type UploadEndpoint } from '../components/files/upload-file';
import type { Services } from '../interfaces/services';
import { navigationRef } from '../navigation/stack';
import type { UserSession } from '../session/user-session';
import { useSetToast } from '../ui';
import {
  isMeetingChange,
  isUploadTo,
  mergeById,
  type AttachmentItem,
  type CommentItem,
  type OutboxItem,
  type RequestItem,
} from './items';
import { ORPHANED_DRAFT_CODES } from './minutes-drafts';
import type { OutboxStore } from './outbox-store';
import { updateCachedRecord, type Dispatch } from './record-cache';
import { sendMeetingChange } from './send-meeting-change';
import { sendMinutes } from './send-minutes';

export interface SendContext {
  services: Services;
  session: UserSession;
  dispatch: Dispatch;
  store: OutboxStore;
  showSuccess: (message: string) => void;
  setToast: ReturnType<typeof useSetToast>;
}

/** The Meetings screen shows an orphaned draft, and a former board member has no other way to open it. */
const REVIEW_MINUTES_ACTION = {
  label: 'Review',
  onPress: () => navigationRef.navigate('Meetings', undefined, { pop: true }),
};

const REVIEW_CHANGES_ACTION = { label: 'Review', onPress: () => navigationRef.navigate('UnsavedChanges') };

const COMMENT_TARGETS = {
  request: {
    idName: 'requestId',
    endpoint: endpoints.createRequestComment,
    recordEndpoint: endpoints.getRequest,
  },
  application: {
    idName: 'applicationId',
    endpoint: endpoints.createApplicationComment,
    recordEndpoint: endpoints.getApplication,
  },
};

async function sendNewRequest(
  { session, dispatch, showSuccess }: SendContext,
  item: RequestItem,
): Promise<void> {
  const { id, communityId, unitId, recordTitle: title, category, location, description } = item;
  const input = { id, communityId, unitId, title, category, location, description };
  const body = await session.sendRequest(buildHttpRequest(endpoints.createRequest, input));
  const request = v.parse(endpoints.createRequest.response, body);
  const { path } = buildHttpRequest(endpoints.getRequest, { communityId, requestId: id });
  dispatch(cache.util.upsertQueryEntries([{ endpointName: 'getResource', arg: path, value: request }]));
  await updateCachedRecord(dispatch, endpoints.listRequests, { communityId, filter: 'open' }, (page) => {
    if (!page.items.some((listedRequest) => listedRequest.id === id)) {
      page.items.unshift(request);
      page.counts.open += 1;
    }
  });
  showSuccess('Your request was sent.');
}

async function sendComment({ session, dispatch }: SendContext, item: CommentItem): Promise<void> {
  const { idName, endpoint, recordEndpoint } = COMMENT_TARGETS[item.recordType];
  const key = { communityId: item.communityId, [idName]: item.recordId };
  const body = await session.sendRequest(
    buildHttpRequest(endpoint, { ...key, id: item.id, text: item.text }),
  );
  const comment = v.parse(endpoint.response, body);
  await updateCachedRecord<{ comments: ThreadComment[] }>(dispatch, recordEndpoint, key, (record) => {
    record.comments = mergeById(record.comments, [comment]);
  });
}

async function sendAttachment(
  { services, session, dispatch, showSuccess }: SendContext,
  { id, communityId, endpointName, fields, fileName }: AttachmentItem,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const input = { ...fields, id, communityId };
  const source = { fileUri: services.outboxFiles.getFileUri(fileName), onProgress };
  const body = await uploadFile<UploadEndpoint>(services, session, endpoints[endpointName], input, source);
  if (endpointName === 'uploadDocument') {
    const document = v.parse(endpoints.uploadDocument.response, body);
    for (const category of [undefined, document.category]) {
      const listInput = { communityId, category, search: '' };
      await updateCachedRecord(dispatch, endpoints.listDocuments, listInput, (page) => {
        page.items = mergeById([document], page.items);
      });
    }
    showSuccess(`“${document.title}” uploaded.`);
    return;
  }
  const photo = v.parse(endpoints[endpointName].response, body);
  const recordEndpoint =
    endpointName === 'uploadRequestPhoto' ? endpoints.getRequest : endpoints.getViolation;
  await updateCachedRecord<{ photos: StoredPhoto[] }>(dispatch, recordEndpoint, input, (record) => {
    record.photos = mergeById(record.photos, [photo]);
  });
}

/** Sends `item` and caches the result. Only a response that matches the contract counts as a confirmation. */
export function sendItem(
  context: SendContext,
  item: OutboxItem,
  onProgress: (fraction: number) => void,
): Promise<void> {
  switch (item.type) {
    case 'request':
      return sendNewRequest(context, item);
    case 'comment':
      return sendComment(context, item);
    case 'attachment':
      return sendAttachment(context, item, onProgress);
    case 'minutes':
      return sendMinutes(context, item);
    case 'motion':
    case 'agendaItem':
    case 'attendance':
      return sendMeetingChange(context, item);
  }
}

/** A rejected request, comment or photo has a card on its tab. Meetings and documents are on no tab, so they get a toast. */
export function reportRejection(context: SendContext, item: OutboxItem, errorCode: string): void {
  if (item.type === 'minutes') {
    context.dispatch(invalidateQueries());
    context.setToast({
      message: "Your meeting minutes weren't saved. What you typed is kept on this phone.",
      action: ORPHANED_DRAFT_CODES.includes(errorCode) ? REVIEW_MINUTES_ACTION : undefined,
    });
  } else if (isMeetingChange(item)) {
    context.dispatch(invalidateQueries());
    context.setToast({
      message: "A change to a meeting wasn't saved. It's kept on this phone.",
      action:
        navigationRef.current?.getCurrentRoute()?.name === 'UnsavedChanges'
          ? undefined
          : REVIEW_CHANGES_ACTION,
    });
  } else if (isUploadTo(item, 'uploadDocument')) {
    context.services.haptics.playFeedback('error');
    context.setToast({ message: `“${item.recordTitle}” didn't upload.` });
  }
}

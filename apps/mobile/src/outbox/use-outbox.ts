import { lruMemoize } from '@reduxjs/toolkit';
import { createContext, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { useIsOnline, useServices } from '../services';
import { useMembership } from '../session/contexts';
import { useRequiredContext } from '../ui';
import { isRejected, type AttachmentItem, type OutboxItem } from './items';
import { getQueueName, type OutboxSender } from './outbox-sender';
import type { OutboxStore } from './outbox-store';

export interface Outbox {
  store: OutboxStore;
  sender: OutboxSender;
}

/** The record that an item creates or belongs to. */
export interface ParentRecord {
  id: string;
  title: string;
}

export type UploadState =
  { status: 'queued' } | { status: 'uploading'; fraction: number } | { status: 'failed' };

type CommonFields = Pick<OutboxItem, 'communityId' | 'recordId' | 'recordTitle' | 'queuedAt'>;

interface NewAttachments extends Pick<AttachmentItem, 'endpointName' | 'fields'> {
  record: ParentRecord;
  files: { id: string; uri: string }[];
  /** Queued first, and only together with the files. */
  precedingItems?: OutboxItem[];
}

interface OutboxActions {
  retryItem: (itemId: string) => void;
  /** With the id of a request or a meeting, it discards every item of that record. */
  discardItem: (itemId: string) => void;
  discardAllItems: () => void;
}

interface OutboxQueue {
  buildCommonFields: (record: ParentRecord) => CommonFields;
  enqueueItems: (items: OutboxItem[]) => void;
  /** Copies the files to durable storage and queues them. A failure queues nothing and leaves no copy. */
  enqueueAttachments: (attachments: NewAttachments) => Promise<void>;
}

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxProvider');
}

/** An equal result keeps its identity, so that typing minutes renders no list of requests or violations. */
const omitMinutesDrafts = lruMemoize(
  (items: OutboxItem[]) => items.filter(({ type }) => type !== 'minutes'),
  {
    resultEqualityCheck: shallowEqual,
  },
);

/** Returns the user's unsent items in every community, oldest first, except minutes. */
export function useOutboxItems(): OutboxItem[] {
  const { store } = useOutbox();
  return useSyncExternalStore(store.subscribe, () => omitMinutesDrafts(store.getItems()));
}

/** Returns the unsent items of a record, including the record itself while it is queued. */
export function useUnsentItems(recordId: string | undefined): OutboxItem[] {
  return useOutboxItems().filter((item) => item.recordId === recordId);
}

export function useSenderStates(): ReturnType<OutboxSender['getStates']> {
  const { sender } = useOutbox();
  return useSyncExternalStore(sender.subscribe, sender.getStates);
}

export function useUploadStateGetter(): (item: AttachmentItem) => UploadState {
  const senderStates = useSenderStates();
  const isOnline = useIsOnline();
  return (item) => {
    const state = senderStates[getQueueName(item)];
    if (isRejected(item)) {
      return { status: 'failed' };
    }
    if (!isOnline || state.status === 'idle' || state.itemId !== item.id) {
      return { status: 'queued' };
    }
    return state.status === 'sending'
      ? { status: 'uploading', fraction: state.fraction }
      : { status: 'failed' };
  };
}

export function useOutboxActions(): OutboxActions {
  const { store, sender } = useOutbox();
  return {
    retryItem(itemId) {
      const item = store.getItems().find(({ id }) => id === itemId);
      if (item !== undefined && isRejected(item)) {
        store.replaceItem(itemId, { ...item, rejection: undefined });
      }
      sender.flushQueues();
    },
    discardItem(itemId) {
      store.removeItems((item) => item.id === itemId || item.recordId === itemId);
      sender.flushQueues();
    },
    discardAllItems: () => store.removeItems(() => true),
  };
}

/** Queues items for the selected community. When a call completes, they are on disk. */
export function useOutboxQueue(): OutboxQueue {
  const { store, sender } = useOutbox();
  const { outboxFiles } = useServices();
  const { communityId } = useMembership();

  function buildCommonFields({ id, title }: ParentRecord): CommonFields {
    return { communityId, recordId: id, recordTitle: title, queuedAt: new Date().toISOString() };
  }

  function enqueueItems(items: OutboxItem[]): void {
    store.addItems(items);
    sender.flushQueues();
  }

  async function enqueueAttachments({
    record,
    files,
    precedingItems = [],
    ...target
  }: NewAttachments): Promise<void> {
    const items: AttachmentItem[] = [];
    try {
      for (const { id, uri } of files) {
        const fileName = target.endpointName === 'uploadDocument' ? id : `${id}.jpg`;
        items.push({ ...buildCommonFields(record), ...target, type: 'attachment', id, fileName });
        await outboxFiles.saveFile(uri, fileName);
      }
      enqueueItems([...precedingItems, ...items]);
    } catch (error) {
      items.forEach(({ fileName }) => outboxFiles.deleteFile(fileName));
      throw error;
    }
  }

  return { buildCommonFields, enqueueItems, enqueueAttachments };
}

import { formatCount, formatNames } from '@hoa/contract';
import { useUploadStore } from './documents/use-uploads';
import { describeItems } from './items';
import { useMinutesDraftStore } from './minutes/use-drafts';
import { useOutboxActions, useOutboxItems } from './use-outbox';

interface UnsentData {
  /** Formats "meeting minutes and 1 document", or '' when the server has everything. */
  describeUnsentData: () => string;
  discardUnsentData: () => void;
}

/** Covers all that is stored on this phone only: outbox items, minutes text and document uploads. */
export function useUnsentData(): UnsentData {
  const items = useOutboxItems();
  const { discardAllItems } = useOutboxActions();
  const { getDrafts, removeAllDrafts } = useMinutesDraftStore();
  const { getUploads, removeAllUploads } = useUploadStore();
  return {
    describeUnsentData() {
      const descriptions = [
        getDrafts().length > 0 && 'meeting minutes',
        getUploads().length > 0 && formatCount(getUploads().length, 'document'),
        items.length > 0 && describeItems(items),
      ];
      return formatNames(descriptions.filter((description) => description !== false));
    },
    discardUnsentData() {
      discardAllItems();
      removeAllDrafts();
      removeAllUploads();
    },
  };
}

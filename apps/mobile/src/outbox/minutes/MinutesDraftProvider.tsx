import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { invalidateQueries } from '../../api/invalidation';
import { useAppDispatch } from '../../api/store';
import { navigationRef } from '../../navigation/stack';
import { useServices } from '../../services';
import { useUserSession } from '../../session/contexts';
import { useSetToast } from '../../ui';
import { startDraftSender } from './draft-sender';
import { createDraftStore, isOrphanedDraft } from './draft-store';
import { fetchMeeting, saveDraft } from './save-draft';
import { DraftStoreContext } from './use-drafts';

/** The Meetings screen shows an orphaned draft, and a former board member has no other way to open it. */
const REVIEW_ACTION = {
  label: 'Review',
  onPress: () => navigationRef.navigate('Meetings', undefined, { pop: true }),
};

/** Saves the signed-in user's minutes text whichever screen is open, also as the app moves to the background. */
export function MinutesDraftProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const session = useUserSession();
  const dispatch = useAppDispatch();
  const setToast = useSetToast();
  const [store] = useState(() => createDraftStore(services, session.userId));

  useEffect(() => {
    const sender = startDraftSender({
      store,
      saveDraft: (draft) => saveDraft(session, dispatch, draft),
      fetchMeeting: (draft) => fetchMeeting(session, draft),
      onMerge: ({ minutesEditorName }) =>
        setToast({
          message: `${minutesEditorName ?? 'Someone'} also edited the minutes. We kept both sets of changes.`,
        }),
      onRejection() {
        dispatch(invalidateQueries());
        setToast({
          message: "Your meeting minutes weren't saved. What you typed is kept on this phone.",
          action: store.getDrafts().some(isOrphanedDraft) ? REVIEW_ACTION : undefined,
        });
      },
    });
    const unsubscribeFromNetwork = services.networkMonitor.subscribe(sender.flushQueue);
    const appStateSubscription = AppState.addEventListener('change', sender.flushQueue);
    return () => {
      sender.stop();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [dispatch, services, session, setToast, store]);

  return <DraftStoreContext value={store}>{children}</DraftStoreContext>;
}

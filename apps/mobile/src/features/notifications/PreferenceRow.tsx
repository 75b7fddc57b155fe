import { endpoints, NOTIFICATION_KIND_LABELS } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useCacheUpdate, useEndpointMutation } from '../../api/hooks';
import { useAction } from '../../components/use-action';
import { SwitchRow } from '../../ui';
import type { PreferenceToggle } from './preference-sections';

/** The switch moves at once, and moves back if saving fails. */
export function PreferenceRow({ preference, description }: PreferenceToggle): ReactNode {
  const { kind, channel } = preference;
  const updateCache = useCacheUpdate(endpoints.getNotificationPreferences);
  const setPreference = useEndpointMutation(endpoints.setNotificationPreference);
  const saveAction = useAction(async (isEnabled: boolean) => {
    const undoUpdate = updateCache({}, ({ preferences }) => ({
      preferences: preferences.map((cached) =>
        cached.kind === kind && cached.channel === channel ? { kind, channel, isEnabled } : cached,
      ),
    }));
    try {
      await setPreference({ kind, channel, isEnabled });
    } catch (error) {
      undoUpdate();
      throw error;
    }
  });
  return (
    <SwitchRow
      title={NOTIFICATION_KIND_LABELS[kind]}
      subtitle={description}
      value={preference.isEnabled}
      onChange={saveAction.run}
    />
  );
}

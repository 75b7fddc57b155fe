import { endpoints, NOTIFICATION_KIND_LABELS } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useCacheUpdate, useEndpointMutation } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { SwitchRow } from '../../../ui';
import type { PreferenceToggle } from './preference-sections';

/** The switch moves at once, and moves back if saving fails. */
export function PreferenceRow({ preference, description }: PreferenceToggle): ReactNode {
  const { kind, channel } = preference;
  const [requestedValue, setRequestedValue] = useState(preference.isEnabled);
  const updateCache = useCacheUpdate(endpoints.getNotificationPreferences);
  const setPreference = useEndpointMutation(endpoints.setNotificationPreference);
  const saveAction = useAction(async (isEnabled: boolean) => {
    setRequestedValue(isEnabled);
    await setPreference({ kind, channel, isEnabled });
    updateCache({}, ({ preferences }) => ({
      preferences: preferences.map((cached) =>
        cached.kind === kind && cached.channel === channel ? { kind, channel, isEnabled } : cached,
      ),
    }));
  });
  return (
    <SwitchRow
      title={NOTIFICATION_KIND_LABELS[kind]}
      subtitle={description}
      value={saveAction.isRunning ? requestedValue : preference.isEnabled}
      onChange={saveAction.run}
    />
  );
}

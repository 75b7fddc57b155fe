import { endpoints, type NotificationChannel, type NotificationPreference } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import { Footnote, RowGroup, Section, SegmentedControl, SkeletonRows } from '../../../ui';
import { groupPreferences } from './preference-sections';
import { PreferenceRow } from './PreferenceRow';
import { PushPermissionBanner } from './PushPermissionBanner';

const CHANNEL_OPTIONS: { value: NotificationChannel; label: string }[] = [
  { value: 'push', label: 'On my phone' },
  { value: 'email', label: 'By e-mail' },
];

const CHANNEL_NOTES: Record<NotificationChannel, string> = {
  push: 'Your lock screen never shows what you owe or what a notice is about.',
  email: 'Notices, receipts and other news about your payments are always e-mailed.',
};

export function NotificationSettingsScreen(): ReactNode {
  const { communityName, acceptsOnlinePayments } = useMembership();
  const [channel, setChannel] = useState<NotificationChannel>('push');
  const query = useEndpointQuery(endpoints.getNotificationPreferences, {});
  const isShown = (preference: NotificationPreference): boolean =>
    preference.channel === channel && (acceptsOnlinePayments || preference.kind !== 'autopay');
  return (
    <QueryScreen
      query={query}
      subject="your notification settings"
      header={<SegmentedControl options={CHANNEL_OPTIONS} value={channel} onChange={setChannel} />}
      skeleton={<SkeletonRows />}
    >
      {({ preferences }) => (
        <>
          {channel === 'push' && <PushPermissionBanner />}
          {groupPreferences(preferences.filter(isShown)).map(({ title, toggles }) => (
            <Section key={`${channel}:${title}`} title={title}>
              <RowGroup>
                {toggles.map((toggle) => (
                  <PreferenceRow key={toggle.preference.kind} {...toggle} />
                ))}
              </RowGroup>
            </Section>
          ))}
          <Footnote>
            These choices are for {communityName}. {CHANNEL_NOTES[channel]}
          </Footnote>
        </>
      )}
    </QueryScreen>
  );
}

import { formatInstant, getCalendarDate } from '@hoa/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { use, useState, type ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { MembershipContext } from '../../session/contexts';
import { createThemedStyles, HStack, Icon, radii, spacing, Text } from '../../ui';

function describeSavedTime(savedAtMs: number, nowMs: number, timeZone: string): string {
  const savedAt = new Date(savedAtMs).toISOString();
  const isToday =
    getCalendarDate(savedAt, timeZone) === getCalendarDate(new Date(nowMs).toISOString(), timeZone);
  return isToday
    ? `at ${formatInstant(savedAt, timeZone, 'time')}`
    : `on ${formatInstant(savedAt, timeZone, 'short')}`;
}

/** Renders nothing while online. */
export function OfflineBanner({ savedAtMs }: { savedAtMs: number }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const timeZone = use(MembershipContext)?.timeZone;
  const [mountedAtMs] = useState(Date.now);
  if (isOnline) {
    return null;
  }
  return (
    <HStack accessible role="alert" gap="sm" style={styles.banner}>
      <Icon glyph={CloudOff} color="warning" />
      <Text variant="caption" color="warning">
        <Text variant="caption" color="warning" weight="semibold">
          Offline
        </Text>
        {timeZone !== undefined &&
          ` · Showing what was saved ${describeSavedTime(savedAtMs, mountedAtMs, timeZone)}`}
      </Text>
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.warningSoft },
}));

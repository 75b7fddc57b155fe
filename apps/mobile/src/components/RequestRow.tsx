import {
  countDaysBetween,
  formatCount,
  formatUnitName,
  getCalendarDate,
  OPEN_REQUEST_STATUSES,
  type RequestSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../session/contexts';
import { Badge, IconTile, Row, spacing, type BadgeProps } from '../ui';
import { useRelativeTime } from './relative-time';
import { getRequestStatusBadge, REQUEST_CATEGORY_ICONS } from './request-appearance';
import { useIsNarrowScreen } from './use-is-narrow-screen';

interface RequestRowProps {
  request: RequestSummary;
  /** Defaults to the latest update, or to the unit and age for someone who sees several units. */
  subtitle?: string;
  /** Defaults to the request's status. */
  badge?: BadgeProps;
}

function useDefaultSubtitle({ status, unitLabel, createdAt, updatedAt }: RequestSummary): string {
  const { role, units, timeZone, today } = useMembership();
  const formatTime = useRelativeTime();
  if (role === 'resident' && units.length === 1) {
    return `Updated ${formatTime(updatedAt)}`;
  }
  const unitName = unitLabel === null ? 'No unit' : formatUnitName(unitLabel);
  const ageDays = countDaysBetween(getCalendarDate(createdAt, timeZone), today);
  return OPEN_REQUEST_STATUSES.includes(status) && ageDays > 0
    ? `${unitName} · open ${formatCount(ageDays, 'day')}`
    : `${unitName} · ${formatTime(updatedAt)}`;
}

export function RequestRow({
  request,
  subtitle,
  badge = getRequestStatusBadge(request.status),
}: RequestRowProps): ReactNode {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const defaultSubtitle = useDefaultSubtitle(request);
  return (
    <Row
      title={request.title}
      subtitle={subtitle ?? defaultSubtitle}
      leading={<IconTile icon={REQUEST_CATEGORY_ICONS[request.category]} tone={badge.tone} />}
      trailing={isNarrowScreen ? null : <Badge {...badge} />}
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
    >
      {isNarrowScreen && (
        <View style={styles.stackedBadge}>
          <Badge {...badge} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ stackedBadge: { alignSelf: 'flex-start', paddingTop: spacing.xs } });

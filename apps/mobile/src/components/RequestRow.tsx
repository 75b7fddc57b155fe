import { formatUnitName, type RequestSummary } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMembership } from '../session/contexts';
import { Badge, IconTile, Row, type BadgeProps } from '../ui';
import { useRelativeTime } from './relative-time';
import { getRequestStatusBadge, REQUEST_CATEGORY_ICONS } from './request-appearance';

interface RequestRowProps {
  request: RequestSummary;
  /** Defaults to the time of the latest update, after the unit for someone who sees several. */
  subtitle?: string;
  /** Defaults to the request's status. */
  badge?: BadgeProps;
}

export function RequestRow({ request, subtitle, badge = getRequestStatusBadge(request.status) }: RequestRowProps): ReactNode {
  const navigation = useNavigation();
  const { role, units } = useMembership();
  const formatTime = useRelativeTime();
  const updateTime = formatTime(request.updatedAt);
  const seesSeveralUnits = role === 'board' || units.length > 1;
  const defaultSubtitle =
    seesSeveralUnits && request.unitLabel !== null
      ? `${formatUnitName(request.unitLabel)} · ${updateTime}`
      : `Updated ${updateTime}`;
  return (
    <Row
      title={request.title}
      subtitle={subtitle ?? defaultSubtitle}
      leading={<IconTile icon={REQUEST_CATEGORY_ICONS[request.category]} tone={badge.tone} />}
      trailing={<Badge {...badge} />}
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
    />
  );
}

import { formatCentsCompact, formatNumber, type BoardDashboard } from '@hoa/contract';
import type { ReactNode } from 'react';
import {
  createThemedStyles,
  HStack,
  radii,
  spacing,
  Text,
  Touchable,
  type Action,
  type ColorName,
} from '../../ui';
import { countOpenRequests } from './board-totals';
import { useBoardTabs } from './use-board-tabs';

function StatTile({
  value,
  label,
  color,
  onPress,
}: Action & { value: string; color?: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${value} ${label}`} onPress={onPress} style={styles.tile}>
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Touchable>
  );
}

export function StatTiles({ dashboard }: { dashboard: BoardDashboard }): ReactNode {
  const { openOverdueUnits, openRequests, openViolations } = useBoardTabs();
  const { overdueCents } = dashboard.overdue;
  const requestCount = countOpenRequests(dashboard);
  const violationCount = dashboard.violationsAwaitingAction.count;
  return (
    <HStack gap="sm" align="stretch" canWrap>
      <StatTile
        value={formatCentsCompact(overdueCents)}
        label="Overdue"
        color={overdueCents > 0 ? 'danger' : 'text'}
        onPress={openOverdueUnits}
      />
      <StatTile
        value={formatNumber(requestCount)}
        label={requestCount === 1 ? 'Request' : 'Requests'}
        onPress={openRequests}
      />
      <StatTile
        value={formatNumber(violationCount)}
        label={violationCount === 1 ? 'Violation' : 'Violations'}
        onPress={openViolations}
      />
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The tiles are equal in width until a long amount or large text makes one wider, and then they wrap.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    padding: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));

import { formatCentsCompact, formatNumber, type BoardDashboard } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import {
  createThemedStyles,
  HStack,
  radii,
  spacing,
  Text,
  TotalText,
  Touchable,
  useIsLargeText,
  type Action,
  type ColorName,
} from '../../../ui';
import { countOpenRequests } from './board-totals';
import { useBoardTabs } from './use-board-tabs';

/** The longest amount that fits in a third of a regular screen, such as `$2,850`. */
const MAX_AMOUNT_LENGTH = 6;

interface StatTileProps extends Action {
  value: string;
  color?: ColorName;
  isFullWidth?: boolean;
}

function StatTile({ value, label, color, isFullWidth = false, onPress }: StatTileProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${value} ${label}`}
      onPress={onPress}
      style={[styles.tile, (isFullWidth || isLargeText) && styles.fullWidth]}
    >
      <TotalText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </TotalText>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Touchable>
  );
}

export function StatTiles({ dashboard }: { dashboard: BoardDashboard }): ReactNode {
  const { openOverdueUnits, openRequests, openViolations } = useBoardTabs();
  const isNarrowScreen = useIsNarrowScreen();
  const { overdueCents } = dashboard.overdue;
  const overdueAmount = formatCentsCompact(overdueCents);
  const requestCount = countOpenRequests(dashboard);
  const violationCount = dashboard.violationsAwaitingAction.count;
  return (
    <HStack gap="sm" align="stretch" canWrap>
      <StatTile
        value={overdueAmount}
        label="Overdue"
        color={overdueCents > 0 ? 'danger' : 'text'}
        isFullWidth={isNarrowScreen || overdueAmount.length > MAX_AMOUNT_LENGTH}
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
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%', paddingRight: spacing.lg },
}));

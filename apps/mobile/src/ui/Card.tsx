import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

/** A padded surface for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padding, style]} {...props} />;
}

/** A surface for rows, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.surface}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  padding: { padding: spacing.lg, gap: spacing.sm },
  divider: { height: sizes.border, marginLeft: spacing.lg, backgroundColor: colors.border },
}));

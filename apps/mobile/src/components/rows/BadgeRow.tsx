import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, IconTile, Row, spacing, type BadgeProps, type IconGlyph } from '../../ui';
import { useIsNarrowScreen } from '../screens/use-is-narrow-screen';

interface BadgeRowProps {
  icon: IconGlyph;
  title: string;
  subtitle: string;
  badge: BadgeProps | undefined;
  onPress: () => void;
}

/** A record with its status. On a narrow screen the badge moves under the text, to leave the title its width. */
export function BadgeRow({ icon, badge, ...rowProps }: BadgeRowProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const badgeElement = badge && <Badge {...badge} />;
  return (
    <Row
      leading={<IconTile icon={icon} tone={badge?.tone} />}
      trailing={isNarrowScreen ? null : badgeElement}
      {...rowProps}
    >
      {isNarrowScreen && badgeElement && <View style={styles.stackedBadge}>{badgeElement}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({ stackedBadge: { alignSelf: 'flex-start', paddingTop: spacing.xs } });

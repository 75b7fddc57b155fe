import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  createThemedStyles,
  IconTile,
  radii,
  Row,
  sizes,
  spacing,
  useIsLargeText,
  type BadgeProps,
  type IconGlyph,
} from '../../ui';
import type { Photo } from '../photos/photo';
import { PhotoImage } from '../photos/PhotoImage';
import { useIsNarrowScreen } from '../screens/use-is-narrow-screen';

interface BadgeRowProps {
  icon: IconGlyph;
  /** Replaces `icon`. */
  photo?: Photo;
  title: string;
  subtitle: string;
  badge: BadgeProps | undefined;
  onPress: () => void;
}

/** Like an icon tile, it gives its width to large text. */
function Thumbnail({ photo }: { photo: Photo }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    !isLargeText && (
      <View style={styles.thumbnail}>
        <PhotoImage photo={photo} size="thumbnail" contentFit="cover" />
      </View>
    )
  );
}

/** A record with its status. On a narrow screen the badge moves under the text, to leave the title its width. */
export function BadgeRow({ icon, photo, badge, ...rowProps }: BadgeRowProps): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const badgeElement = badge && <Badge {...badge} />;
  return (
    <Row
      leading={photo ? <Thumbnail photo={photo} /> : <IconTile icon={icon} tone={badge?.tone} />}
      trailing={isNarrowScreen ? null : badgeElement}
      {...rowProps}
    >
      {isNarrowScreen && badgeElement && <View style={styles.stackedBadge}>{badgeElement}</View>}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stackedBadge: { alignSelf: 'flex-start', paddingTop: spacing.xs },
  thumbnail: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));

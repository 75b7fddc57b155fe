import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 124;
/** The gutters, the padding, a tile and an amount such as $123,456.78. */
const RESERVED_WIDTH = 232;
/** On a narrow phone, a title yields part of `MIN_TEXT_WIDTH` only while it fits in this many lines. */
const MAX_TITLE_LINE_COUNT = 3;
const AVERAGE_CHARACTER_WIDTHS = { title: 8.8, subtitle: 7.4 };
const MONTH_AND_DAY_PATTERN = /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) (\d{1,2})\b/g;

/** Joins each month in `text` to its day with a no-break space, so that `Mar 29` stays on one line. */
function preventDateBreaks(text: ReactNode): ReactNode {
  return typeof text === 'string' ? text.replace(MONTH_AND_DAY_PATTERN, '$1\u00A0$2') : text;
}

/** Text joined by a no-break space counts as one word. */
function getLongestWordLength(text: ReactNode): number {
  return typeof text === 'string' ? Math.max(...text.split(/[ \n-]/).map((word) => word.length)) : 0;
}

/** `trailing` moves to its own line when it would leave the text less than this width. */
function getMinTextWidth(title: string, subtitle: ReactNode, windowWidth: number): number {
  const titleLineWidth = (title.length * AVERAGE_CHARACTER_WIDTHS.title) / MAX_TITLE_LINE_COUNT;
  return Math.max(
    Math.min(MIN_TEXT_WIDTH, Math.max(windowWidth - RESERVED_WIDTH, titleLineWidth)),
    getLongestWordLength(title) * AVERAGE_CHARACTER_WIDTHS.title,
    getLongestWordLength(subtitle) * AVERAGE_CHARACTER_WIDTHS.subtitle,
  );
}

export interface RowProps extends Pick<ViewProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  /** A string, or a fragment of strings and `<Text variant="caption">`. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. Pass null for none. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  onPress,
  trailing,
  children,
  ...accessibilityProps
}: RowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View
          style={
            isLargeText
              ? styles.stackedText
              : [styles.text, { flexBasis: getMinTextWidth(title, subtitle, width) * fontScale }]
          }
        >
          <Text weight="medium" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {preventDateBreaks(subtitle)}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && trailing === undefined && (
        <View style={isLargeText ? styles.compactChevron : styles.chevron}>
          <Icon glyph={ChevronRight} />
        </View>
      )}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  stackedText: { alignSelf: 'stretch' },
  chevron: { marginLeft: -spacing.xs },
  compactChevron: { marginLeft: -spacing.md, marginRight: -spacing.lg },
});

import type { NoticePreview } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Card, createThemedStyles, Section, sizes, spacing, Text, VStack } from '../../ui';
import { PhotoGrid } from '../photos/PhotoGrid';

/** The photos and wording of a notice, as its PDF has them. */
export function NoticeLetter({
  notice,
}: {
  notice: Omit<NoticePreview, 'previewHash' | 'unprintableCharacters'>;
}): ReactNode {
  const styles = useStyles();
  return (
    <Section title="The letter">
      <PhotoGrid photos={notice.photos} />
      <Card style={styles.letter}>
        {notice.sections.map(({ heading, text, quote }) => (
          <VStack key={heading} gap="xs">
            <Text role="heading" variant="caption" weight="semibold" color="primary">
              {heading}
            </Text>
            <Text selectable>{text}</Text>
            {quote ? (
              <VStack style={styles.quote}>
                <Text selectable color="textMuted">
                  {quote}
                </Text>
              </VStack>
            ) : null}
          </VStack>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  letter: { gap: spacing.lg },
  quote: { paddingLeft: spacing.md, borderLeftWidth: sizes.selectedBorder, borderLeftColor: colors.border },
}));

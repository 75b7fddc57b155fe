import { formatDate, isPastCureDate, type CalendarDate, type NoticePreview } from '@hoa/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import {
  Card,
  createThemedStyles,
  IconTile,
  Row,
  RowGroup,
  Section,
  sizes,
  spacing,
  Text,
  VStack,
} from '../../ui';
import { PhotoGrid } from '../photos/PhotoGrid';
import { describeTimeToCure } from './violation-appearance';

/** A past `cureBy` is not called late, because a later notice may have extended it. */
export function NoticeDeadline({ cureBy }: { cureBy: CalendarDate }): ReactNode {
  const { today } = useMembership();
  const isPast = isPastCureDate(cureBy, today);
  return (
    <RowGroup>
      <Row
        title={`Fix by ${formatDate(cureBy, 'long')}`}
        subtitle={isPast ? 'This date has passed' : describeTimeToCure(cureBy, today)}
        leading={<IconTile icon={CalendarClock} tone={isPast ? 'danger' : 'warning'} />}
      />
    </RowGroup>
  );
}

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

import {
  formatDate,
  joinDetails,
  type CalendarDate,
  type LetterBody,
  type LetterDeadline,
  type LetterSection,
  type LetterSummary,
  type LetterTable,
} from '@hoa/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import {
  Card,
  createThemedStyles,
  DetailRow,
  HStack,
  IconTile,
  Row,
  RowGroup,
  Section,
  sizes,
  spacing,
  Text,
  useIsLargeText,
  VStack,
  type Action,
  type ColorName,
} from '../../ui';
import { PhotoGrid } from '../photos/PhotoGrid';
import { describeTimeLeft } from './letter-appearance';

interface DeadlineProps {
  deadline: LetterDeadline | null;
  /** False while the letter waits for the mailing from which its time counts. */
  isDelivered: boolean;
}

function describeDeadline({ date, printedDate }: LetterDeadline, today: CalendarDate): string {
  return joinDetails([
    date < today ? 'This date has passed' : describeTimeLeft(date, today),
    date !== printedDate && `Moved from ${formatDate(printedDate, 'short')}, as the letter went out later`,
  ]);
}

/** The deadline, dates and amounts at the top of a letter. It renders nothing without any. */
export function LetterKeyFacts({
  deadline,
  isDelivered,
  details,
}: DeadlineProps & Pick<LetterBody, 'details'>): ReactNode {
  const { today } = useMembership();
  if (deadline === null && details.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {deadline && (
        <Row
          title={`${deadline.label} ${formatDate(deadline.date, 'long')}`}
          subtitle={
            isDelivered ? describeDeadline(deadline, today) : "A day later for each day until it's mailed"
          }
          leading={
            <IconTile
              icon={CalendarClock}
              tone={isDelivered && deadline.date < today ? 'danger' : 'warning'}
            />
          }
        />
      )}
      {details.map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </RowGroup>
  );
}

function TableLine({
  cells,
  ...textProps
}: {
  cells: string[];
  weight?: 'semibold';
  color?: ColorName;
}): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <HStack accessible canWrap justify="flex-end" align="flex-start" style={styles.tableLine}>
      <Text
        variant="caption"
        style={isLargeText ? styles.stackedTableLabel : styles.tableLabel}
        {...textProps}
      >
        {joinDetails(cells.slice(0, -1))}
      </Text>
      <Text variant="caption" isTabular {...textProps}>
        {cells.slice(-1)}
      </Text>
    </HStack>
  );
}

function SectionTable({ table: { columns, rows, totalRow } }: { table: LetterTable }): ReactNode {
  return (
    <VStack>
      <TableLine cells={columns.map(({ label }) => label)} color="textMuted" />
      {rows.map((cells, index) => (
        <TableLine key={index} cells={cells} />
      ))}
      {totalRow && <TableLine cells={totalRow} weight="semibold" />}
    </VStack>
  );
}

export function TextSection({
  section: { heading, text, quote = '', table },
}: {
  section: LetterSection;
}): ReactNode {
  const styles = useStyles();
  return (
    <VStack gap="xs">
      {heading !== '' && (
        <Text role="heading" variant="caption" weight="semibold" color="primary">
          {heading}
        </Text>
      )}
      {text !== '' && <Text selectable>{text}</Text>}
      {quote !== '' && (
        <VStack style={styles.quote}>
          <Text selectable color="textMuted">
            {quote}
          </Text>
        </VStack>
      )}
      {table && <SectionTable table={table} />}
    </VStack>
  );
}

interface LetterTextProps {
  letter: Pick<LetterSummary, 'title'> & Pick<LetterBody, 'photos' | 'sections'>;
  action?: Action;
}

/** The photos and wording of a letter, as its PDF has them. */
export function LetterText({ letter, action }: LetterTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Section title={letter.title} action={action}>
      {letter.photos.length > 0 && <PhotoGrid photos={letter.photos} />}
      <Card style={styles.letter}>
        {letter.sections.map((section, index) => (
          <TextSection key={index} section={section} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  letter: { gap: spacing.lg },
  quote: { paddingLeft: spacing.md, borderLeftWidth: sizes.selectedBorder, borderLeftColor: colors.border },
  tableLine: {
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  tableLabel: { flexGrow: 1, flexBasis: '55%' },
  stackedTableLabel: { flexBasis: '100%' },
}));

import { countDaysBetween, formatCount, formatDate, isViolationOpen, type Violation } from '@hoa/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Card, DetailRow, HStack, Icon, RowGroup, sizes, Text } from '../../ui';

function describeCureDate({ cureBy, status, today }: Violation): string {
  if (cureBy === null) {
    return 'Not set';
  }
  const date = formatDate(cureBy, 'medium');
  if (!isViolationOpen(status)) {
    return date;
  }
  const dayCount = countDaysBetween(today, cureBy);
  if (dayCount < 0) {
    return `${date} · ${formatCount(-dayCount, 'day')} ago`;
  }
  return `${date} · ${dayCount === 0 ? 'today' : formatCount(dayCount, 'day')}`;
}

export function ViolationFacts({ violation }: { violation: Violation }): ReactNode {
  const { bylawRef, description, ruleText } = violation;
  const referenceColor = bylawRef === '' ? 'textMuted' : 'primary';
  return (
    <>
      <Card>
        <HStack gap="sm">
          <Icon glyph={BookOpen} color={referenceColor} size={sizes.smallIcon} />
          <Text variant="caption" weight="semibold" color={referenceColor}>
            {bylawRef || 'No bylaw reference'}
          </Text>
        </HStack>
        {description !== '' && <Text selectable>{description}</Text>}
        {ruleText !== '' && (
          <Text variant="caption" color="textMuted">
            “{ruleText}”
          </Text>
        )}
      </Card>
      <RowGroup>
        <DetailRow label="Observed" value={formatDate(violation.observedOn, 'medium')} />
        <DetailRow label="Fix by" value={describeCureDate(violation)} />
        {violation.correctiveAction !== '' && (
          <DetailRow label="What to do" value={violation.correctiveAction} />
        )}
      </RowGroup>
    </>
  );
}

import { formatDate, isViolationAwaitingCure, joinDetails, type Violation } from '@hoa/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { describeTimeLeft } from '../../../components/letters/letter-appearance';
import { Card, DetailRow, HStack, Icon, RowGroup, sizes, Text, useIsLargeText } from '../../../ui';

function describeCureDate({ cureBy, status, notices, today }: Violation): string {
  if (cureBy === null) {
    return 'Not set';
  }
  const timeText = notices[0]?.deliveredOn === null ? 'moves until mailed' : describeTimeLeft(cureBy, today);
  return joinDetails([formatDate(cureBy, 'medium'), isViolationAwaitingCure(status) && timeText]);
}

export function ViolationDetails({ violation }: { violation: Violation }): ReactNode {
  const { bylawRef, description, ruleText } = violation;
  const isLargeText = useIsLargeText();
  const referenceColor = bylawRef === '' ? 'textMuted' : 'primary';
  return (
    <>
      <Card>
        <HStack gap="sm">
          {!isLargeText && <Icon glyph={BookOpen} color={referenceColor} size={sizes.smallIcon} />}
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

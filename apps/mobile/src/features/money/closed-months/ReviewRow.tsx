import {
  endpoints,
  formatCount,
  formatInstant,
  formatNames,
  joinDetails,
  type ClosedMonth,
} from '@hoa/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useMembership } from '../../../session/contexts';
import { Avatar, Badge, HStack, IconTile, Row, Text, TextButton } from '../../../ui';

const MAX_NAMED_REVIEWER_COUNT = 2;

function describeRequest(reviewerNames: string[]): string {
  const names =
    reviewerNames.length > MAX_NAMED_REVIEWER_COUNT
      ? formatCount(reviewerNames.length, 'board member')
      : formatNames(reviewerNames);
  return `${names} ${reviewerNames.length === 1 ? 'has' : 'have'} been asked`;
}

function UndoReviewButton({ closedMonthId }: { closedMonthId: string }): ReactNode {
  const { showSuccess } = useFeedback();
  const undoReview = useEndpointMutation(endpoints.undoMonthReview);
  const { run } = useAction(async () => {
    await undoReview({ closedMonthId });
    showSuccess('Your review was taken back.');
  });
  return (
    <HStack>
      <TextButton label="Take it back" onPress={run} />
    </HStack>
  );
}

export function ReviewRow({ closedMonth }: { closedMonth: ClosedMonth }): ReactNode {
  const { timeZone } = useMembership();
  const { review, reviewerNames, canReview } = closedMonth;
  const [firstReviewerName] = reviewerNames;
  if (review !== null) {
    return (
      <Row
        title="Second look"
        subtitle={joinDetails([review.reviewerName, formatInstant(review.reviewedAt, timeZone, 'short')])}
        leading={<Avatar name={review.reviewerName} tone="info" />}
        trailing={<Badge label="Reviewed" tone="primary" />}
      >
        {review.note !== '' && <Text variant="caption">{review.note}</Text>}
        {closedMonth.canUndoReview && <UndoReviewButton closedMonthId={closedMonth.id} />}
      </Row>
    );
  }
  if (firstReviewerName === undefined) {
    return (
      <Row
        title="Second look"
        subtitle="Needs another board member on the app"
        leading={<IconTile icon={UserPlus} />}
      />
    );
  }
  return (
    <Row
      title="Second look"
      subtitle={canReview ? `${closedMonth.authorName} asks you for one` : describeRequest(reviewerNames)}
      leading={<Avatar name={canReview ? closedMonth.authorName : firstReviewerName} tone="info" />}
      trailing={<Badge label="Waiting" tone="warning" />}
    />
  );
}

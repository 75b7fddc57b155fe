import {
  formatCents,
  getOwnerOptions,
  getViolationNextStep,
  type LetterDetail,
  type ViolationFacts,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Gavel from 'lucide-react-native/icons/gavel';
import Receipt from 'lucide-react-native/icons/receipt';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { NextStepBanner } from '../../../components/details/ProcessStatus';
import { ViolationTimeline } from '../../../components/violations/ViolationTimeline';
import { IconTile, Row, RowGroup } from '../../../ui';

interface OwnerProgressProps {
  letter: LetterDetail;
  facts: ViolationFacts;
}

/** Where the violation that `letter` is about stands, and what its owner can do. */
export function OwnerProgress({ letter, facts }: OwnerProgressProps): ReactNode {
  const navigation = useNavigation();
  const { id: letterId, subject: category, unitId, unitLabel } = letter;
  const payableCents = facts.isFormerOwner ? 0 : (facts.fine?.outstandingCents ?? 0);
  const { canReportFix, canRequestHearing } = getOwnerOptions(facts);
  const noticeId = letter.kind === 'violation_notice' ? letterId : facts.notice?.id;
  return (
    <>
      <NextStepBanner step={getViolationNextStep(facts, 'owner')} icon={Scale} />
      {(payableCents > 0 || canReportFix || canRequestHearing) && (
        <RowGroup>
          {payableCents > 0 && (
            <Row
              title="Pay the fine"
              subtitle={`${formatCents(payableCents)} left`}
              leading={<IconTile icon={Receipt} tone="warning" />}
              onPress={() => navigation.navigate('Pay', { unitId })}
            />
          )}
          {canReportFix && (
            <Row
              title="I fixed it"
              subtitle="Tell the board, with a photo"
              leading={<IconTile icon={Camera} tone="primary" />}
              onPress={() => navigation.navigate('ReportFix', { letterId, category, unitLabel })}
            />
          )}
          {canRequestHearing && noticeId !== undefined && (
            <Row
              title="Ask for a hearing"
              subtitle="Give your side before any fine"
              leading={<IconTile icon={Gavel} tone="info" />}
              onPress={() => navigation.navigate('RequestHearing', { noticeId, category, unitLabel })}
            />
          )}
        </RowGroup>
      )}
      <ViolationTimeline facts={facts} />
    </>
  );
}

import {
  APPLICATION_STATUS_LABELS,
  formatDate,
  formatUnitName,
  joinDetails,
  type ApplicationDecision,
  type ApplicationDetail,
  type ApplicationSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LinkedText } from '../../../components/details/LinkedText';
import { AttachmentGallery } from '../../../components/files/attachments';
import { TextSection } from '../../../components/letters/LetterContent';
import { formatOwnerNames } from '../../../components/units/unit-text';
import { IconTile, Row, RowGroup, spacing, VStack } from '../../../ui';

export function describeApplicant({ unitLabel, ownerNames, isFormerOwner }: ApplicationDetail): string {
  return joinDetails([
    formatUnitName(unitLabel),
    formatOwnerNames(ownerNames),
    isFormerOwner && 'former owner',
  ]);
}

interface DecisionCardProps {
  decision: ApplicationDecision;
  isApproved: boolean;
}

export function DecisionCard({ decision, isApproved }: DecisionCardProps): ReactNode {
  const navigation = useNavigation();
  const { letterId, decidedOn, rule, text } = decision;
  const passages = [
    { heading: 'The rule that applies', text: rule },
    { heading: isApproved ? 'Conditions' : 'The reason', text },
  ].filter((passage) => passage.text !== '');
  return (
    <RowGroup>
      <Row
        title={`${isApproved ? 'Approved' : 'Denied'} on ${formatDate(decidedOn, 'long')}`}
        subtitle="Read the letter"
        leading={<IconTile icon={Mail} tone={isApproved ? 'primary' : 'danger'} />}
        onPress={() => navigation.navigate('Letter', { letterId })}
      />
      {passages.length > 0 && (
        <VStack gap="md" style={styles.passages}>
          {passages.map((passage) => (
            <TextSection key={passage.heading} section={passage} />
          ))}
        </VStack>
      )}
    </RowGroup>
  );
}

/** What the owner sent and, for the board, the unit's previous application. */
export function ApplicationProposal({ application }: { application: ApplicationDetail }): ReactNode {
  const { description, attachments, earlierApplication } = application;
  return (
    <>
      <LinkedText text={description} style={styles.description} />
      <AttachmentGallery attachments={attachments}>
        {earlierApplication && <EarlierApplicationRow application={earlierApplication} />}
      </AttachmentGallery>
    </>
  );
}

function EarlierApplicationRow({ application }: { application: ApplicationSummary }): ReactNode {
  const navigation = useNavigation();
  const { title, status, decidedOn, unitId, unitLabel } = application;
  const dateText = decidedOn === null ? '' : ` ${formatDate(decidedOn, 'monthYear')}`;
  return (
    <Row
      title="Earlier at this home"
      subtitle={`${title}, ${APPLICATION_STATUS_LABELS[status].toLowerCase()}${dateText}`}
      leading={<IconTile icon={History} />}
      onPress={() => navigation.navigate('UnitApplications', { unitId, unitLabel })}
    />
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.xs },
  passages: { padding: spacing.lg },
});

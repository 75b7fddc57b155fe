import { isPastCureDate, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../ui';
import { IssueNoticeButton } from './IssueNoticeButton';

interface ViolationFooterProps {
  violation: Violation;
  isUploading: boolean;
  onIssueNotice: () => void;
}

/** The next steps of an open violation. */
export function ViolationFooter({ violation, isUploading, onIssueNotice }: ViolationFooterProps): ReactNode {
  const navigation = useNavigation();
  const { id: violationId, status } = violation;
  if (status === 'draft') {
    return (
      <IssueNoticeButton
        isLoading={isUploading}
        isDisabled={violation.isFormerOwner}
        onPress={onIssueNotice}
      />
    );
  }
  return (
    <ButtonRow>
      {status === 'noticed' && isPastCureDate(violation.cureBy, violation.today) && (
        <Button
          label="Escalate"
          variant="danger"
          onPress={() => navigation.navigate('ViolationOutcome', { violationId, outcome: 'escalated' })}
        />
      )}
      {status === 'escalated' && violation.fine === null && (
        <Button
          label="Add a fine"
          variant="secondary"
          onPress={() => navigation.navigate('AddFine', { violationId })}
        />
      )}
      <Button
        label="Mark as fixed"
        onPress={() => navigation.navigate('ViolationOutcome', { violationId, outcome: 'cured' })}
      />
    </ButtonRow>
  );
}

import { getEscalationRefusal, getFineRefusal, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { getPhotoUpload } from '../../../components/photos/photo';
import { useRecordPhotos } from '../../../components/photos/use-record-photos';
import { Button, ButtonRow } from '../../../ui';

interface ViolationFooterProps {
  violation: Violation;
  onIssueNotice: () => void;
}

function DraftFooter({ violation, onIssueNotice }: ViolationFooterProps): ReactNode {
  const isUploading = useRecordPhotos(violation).some(
    (photo) => getPhotoUpload(photo)?.status === 'uploading',
  );
  return (
    <OnlineButton
      icon={Send}
      offlineReason="Connect to the internet to issue a notice."
      label={isUploading ? 'Sending photos…' : 'Issue notice'}
      isLoading={isUploading}
      isDisabled={violation.isFormerOwner}
      onPress={onIssueNotice}
    />
  );
}

/** The next steps of an open violation. */
export function ViolationFooter({ violation, onIssueNotice }: ViolationFooterProps): ReactNode {
  const navigation = useNavigation();
  const { id: violationId, status } = violation;
  if (status === 'draft') {
    return <DraftFooter violation={violation} onIssueNotice={onIssueNotice} />;
  }
  const unmailedNotice = violation.notices.find(({ needsMailing }) => needsMailing);
  return (
    <ButtonRow>
      {status === 'noticed' && getEscalationRefusal(violation, violation.today) === null && (
        <Button
          label="Escalate"
          variant="danger"
          onPress={() => navigation.navigate('ViolationOutcome', { violationId, outcome: 'escalated' })}
        />
      )}
      {status === 'escalated' && violation.fine === null && getFineRefusal(violation) === null && (
        <Button
          label="Add a fine"
          variant="secondary"
          onPress={() => navigation.navigate('AddFine', { violationId })}
        />
      )}
      <Button
        label="Mark as fixed"
        variant={unmailedNotice ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('ViolationOutcome', { violationId, outcome: 'cured' })}
      />
      {unmailedNotice && (
        <Button
          label="Mail notice"
          onPress={() => navigation.navigate('Letter', { letterId: unmailedNotice.id })}
        />
      )}
    </ButtonRow>
  );
}

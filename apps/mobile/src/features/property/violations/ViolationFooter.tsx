import { getViolationNextStep, OWN_MATTER_MESSAGE, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { getPhotoUpload } from '../../../components/photos/photo';
import { useRecordPhotos } from '../../../components/photos/use-record-photos';
import { Button, ButtonRow, Footnote } from '../../../ui';
import { useViolationActions } from './use-violation-actions';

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
      onPress={onIssueNotice}
    />
  );
}

function StepFooter({ violation }: { violation: Violation }): ReactNode {
  const navigation = useNavigation();
  const { nextAction, fixedAction } = useViolationActions(violation);
  const { letterId, status } = getViolationNextStep(violation.facts, 'board') ?? {};
  const mailAction = letterId !== undefined && {
    label: letterId === violation.facts.unmailedLetter?.id ? 'Mail letter' : 'Mail notice',
    disabledReason: undefined,
    onPress: () => navigation.navigate('Letter', { letterId }),
  };
  const stepAction = mailAction || nextAction;
  const isStepPrimary = status !== 'waiting' && nextAction?.name !== 'reject_fix';
  const actions = (isStepPrimary ? [fixedAction, stepAction] : [stepAction, fixedAction])
    .filter((action) => action !== undefined)
    .filter(({ disabledReason }) => disabledReason === undefined);
  return (
    <>
      {!violation.canDecide && <Footnote align="center">{OWN_MATTER_MESSAGE}</Footnote>}
      <ButtonRow>
        {actions.map(({ label, onPress }, index) => (
          <Button
            key={label}
            label={label}
            variant={status !== 'waiting' && index === actions.length - 1 ? 'primary' : 'secondary'}
            onPress={onPress}
          />
        ))}
      </ButtonRow>
    </>
  );
}

/** The next step of an open violation. */
export function ViolationFooter(props: ViolationFooterProps): ReactNode {
  return props.violation.stage === 'draft' ? (
    <DraftFooter {...props} />
  ) : (
    <StepFooter violation={props.violation} />
  );
}

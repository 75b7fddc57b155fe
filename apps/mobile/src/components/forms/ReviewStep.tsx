import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, ScrollScreen } from '../../ui';
import { OnlineButton } from '../actions/OnlineButton';
import { useAction } from '../actions/use-action';
import { useFeedback } from '../actions/use-feedback';
import { useAndroidBack } from '../screens/use-android-back';
import { FORCED_GO_BACK, useDiscardConfirmation } from './use-discard-confirmation';

interface ReviewStepProps {
  confirmLabel: string;
  /** Saves the change and returns the success message, or null when the caller shows a result screen instead. */
  onConfirm: () => Promise<string | null>;
  onEdit: () => void;
  /** Disables the confirm button, as while a preview loads. */
  isDisabled?: boolean;
  children: ReactNode;
}

/** The second step of a billing form: it shows the result of the change and saves nothing until confirmed. */
export function ReviewStep({
  confirmLabel,
  onConfirm,
  onEdit,
  isDisabled,
  children,
}: ReviewStepProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const saveAction = useAction(async () => {
    const successMessage = await onConfirm();
    if (successMessage !== null) {
      showSuccess(successMessage);
      navigation.dispatch(FORCED_GO_BACK);
    }
  });
  useDiscardConfirmation(!saveAction.isRunning);
  useAndroidBack(saveAction.isRunning ? undefined : onEdit);

  const footer = (
    <>
      <OnlineButton
        label={confirmLabel}
        offlineReason="Connect to the internet to save this."
        isDisabled={isDisabled}
        isLoading={saveAction.isRunning}
        onPress={saveAction.run}
      />
      <Button label="Keep editing" variant="secondary" isDisabled={saveAction.isRunning} onPress={onEdit} />
    </>
  );
  return <ScrollScreen footer={footer}>{children}</ScrollScreen>;
}

import type { LetterPreview } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Button, SkeletonDetail } from '../../ui';
import { OnlineButton } from '../actions/OnlineButton';
import { useAction } from '../actions/use-action';
import { useFeedback } from '../actions/use-feedback';
import { FormLayout } from '../forms/FormLayout';
import { FORCED_GO_BACK, useDiscardConfirmation } from '../forms/use-discard-confirmation';
import { PreviewGate } from '../ledger-preview/PreviewGate';
import type { LedgerPreviewState } from '../ledger-preview/use-ledger-preview';
import { useAndroidBack } from '../screens/use-android-back';
import { useLastDefined } from '../screens/use-last-defined';
import { isAddressMissing, PreviewContent } from './LetterPreviewScreen';

interface LetterReviewStepProps {
  /** The result of `useLedgerPreview` for the form's values. */
  state: LedgerPreviewState<LetterPreview>;
  sendLabel: string;
  /** Must pass `previewHash` to the action. Returns the success message. */
  onSend: (preview: LetterPreview) => Promise<string>;
  onEdit: () => void;
}

/** Offline, the letter that was last loaded stays on screen. */
function useDisplayedState(state: LedgerPreviewState<LetterPreview>): LedgerPreviewState<LetterPreview> {
  const lastPreview = useLastDefined(state.preview);
  if (state.status === 'unavailable') {
    return { status: 'loading', preview: lastPreview };
  }
  return state.status === 'failed' && state.retry
    ? { ...state, message: "Couldn't load the letter." }
    : state;
}

/** Like `ReviewStep`, for a form whose result is a letter. */
export function LetterReviewStep({ state, sendLabel, onSend, onEdit }: LetterReviewStepProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const displayedState = useDisplayedState(state);
  const { preview } = displayedState;
  const needsAddress = preview !== undefined && isAddressMissing(preview);
  const sendAction = useAction(async (readyPreview: LetterPreview) => {
    showSuccess(await onSend(readyPreview));
    if (navigation.isFocused()) {
      navigation.dispatch(FORCED_GO_BACK);
    }
  });
  useDiscardConfirmation(!sendAction.isRunning);
  useAndroidBack(sendAction.isRunning ? undefined : onEdit);

  function addAddress({ unitId, unitLabel, ownershipId }: LetterPreview): void {
    navigation.navigate('MailingAddress', { unitId, unitLabel, ownershipId });
  }

  const footer = (
    <>
      {needsAddress && (
        <Button
          label="Add an address"
          isDisabled={sendAction.isRunning}
          onPress={() => addAddress(preview)}
        />
      )}
      <OnlineButton
        label={needsAddress ? 'Issue it to hand over' : sendLabel}
        icon={needsAddress ? undefined : Send}
        variant={needsAddress ? 'secondary' : 'primary'}
        offlineReason="Connect to the internet to send this."
        isDisabled={state.status !== 'ready'}
        isLoading={sendAction.isRunning}
        onPress={() => preview && sendAction.run(preview)}
      />
      <Button label="Keep editing" variant="secondary" isDisabled={sendAction.isRunning} onPress={onEdit} />
    </>
  );
  return (
    <FormLayout footer={footer}>
      <PreviewGate state={displayedState} skeleton={<SkeletonDetail />}>
        {(letter) => (
          <PreviewContent
            preview={letter}
            onEdit={() =>
              navigation.navigate('LetterWording', { kind: letter.kind, matterId: letter.matterId })
            }
          />
        )}
      </PreviewGate>
    </FormLayout>
  );
}

/** Completes a success message such as "The decision …". */
export function describeLetterDelivery({ paperReason }: LetterPreview): string {
  return paperReason === null ? 'is on its way' : 'is ready to mail';
}

import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useAndroidBack } from '../../../components/screens/use-android-back';
import { Button } from '../../../ui';

const CONFIRMATION = {
  title: 'Start over with another unit?',
  message: "What you entered for this payment won't be saved.",
  confirmLabel: 'Start over',
  isDestructive: true,
};

interface ChangeUnitButtonProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  onPress: () => void;
}

/** Asks before calling `onPress` when the form of `control` has changes. Android's back button does the same. */
export function ChangeUnitButton<Values extends FieldValues>({
  control,
  onPress,
}: ChangeUnitButtonProps<Values>): ReactNode {
  const hasChanges = Object.keys(useFormState({ control }).dirtyFields).length > 0;
  const action = useConfirmedAction(hasChanges ? CONFIRMATION : undefined, onPress);
  useAndroidBack(action.run);
  return <Button label="Change unit" variant="surface" shape="pill" onPress={action.run} />;
}

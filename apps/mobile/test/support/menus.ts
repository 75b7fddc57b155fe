import { act, screen } from '@testing-library/react-native';
import { flushPendingWork } from './app';
import { pressButton } from './interactions';

/** On iOS an `ActionMenu` runs its action when its modal has been dismissed, which Jest's modal never reports. */
export async function chooseMenuAction(menuLabel, actionLabel) {
  await pressButton(menuLabel);
  const { onDismiss } = screen.getAllByLabelText(menuLabel).find(({ props }) => props.onDismiss).props;
  await pressButton(actionLabel);
  await act(onDismiss);
  await flushPendingWork();
}

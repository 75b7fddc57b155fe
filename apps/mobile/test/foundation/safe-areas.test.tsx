import { render, screen } from '@testing-library/react-native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoViewer } from '../../src/components/photos/PhotoViewer';
import { ActionMenu } from '../../src/ui';
import { createDevice, launchApp, pressButton } from '../support';

const INSETS = { top: 0, bottom: 0, left: 60, right: 48 };

beforeEach(() => useSafeAreaInsets.mockReturnValue(INSETS));

/** Sums the margins and paddings of `element`'s ancestors on `side`, which is `Left` or `Right`. */
function getEdgeDistance(element, side) {
  let distance = 0;
  for (let ancestor = element.parent; ancestor !== null; ancestor = ancestor.parent) {
    const style = StyleSheet.flatten([ancestor.props.style, ancestor.props.contentContainerStyle]);
    distance += (style[`margin${side}`] ?? 0) + (style[`padding${side}`] ?? 0);
  }
  return distance;
}

function expectInsideSafeArea(element) {
  expect(getEdgeDistance(element, 'Left')).toBeGreaterThanOrEqual(INSETS.left);
  expect(getEdgeDistance(element, 'Right')).toBeGreaterThanOrEqual(INSETS.right);
}

test("a screen's content is inside the left and right insets", async () => {
  await launchApp(createDevice({ role: 'board' }), 'EventEditor');

  expectInsideSafeArea(screen.getByLabelText('Event name'));
});

test("a screen's footer is inside the left and right insets", async () => {
  await launchApp(createDevice({ role: 'board' }), 'EventEditor');

  expectInsideSafeArea(screen.getByRole('button', { name: 'Publish event' }));
});

test('a menu is inside the left and right insets', async () => {
  await render(<ActionMenu icon={Plus} label="Add" actions={[{ icon: Plus, label: 'New event' }]} />);

  await pressButton('Add');

  expectInsideSafeArea(screen.getByRole('button', { name: 'New event' }));
});

test("the photo viewer's Close button is inside the right inset", async () => {
  await render(<PhotoViewer photos={[{ id: 'photo-1', uri: 'file:///gate.jpg' }]} initialIndex={0} />);

  const { parent } = screen.getByRole('button', { name: 'Close photo' });

  expect(StyleSheet.flatten(parent.props.style).right).toBeGreaterThan(INSETS.right);
});

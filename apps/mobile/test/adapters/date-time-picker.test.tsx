import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { DateTimePicker } from '../../src/adapters/DateTimePicker';
import { createDevice, launchApp, pressButton, testOnAndroid, testOnIos } from '../support';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function openEmptyDateField() {
  const device = createDevice({ role: 'board' });
  device.services.DateTimePicker = DateTimePicker;
  await launchApp(device, 'EventEditor');
  await pressButton('Date, Choose a date');
}

/** Returns the options that the dialog was opened with. */
async function openAndroidDialog() {
  await openEmptyDateField();
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

/** Gives the open field a position in a form with 600 points above its footer. Returns the offsets scrolled to. */
async function layOutOpenField({ top, height }) {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_, onMeasure) => onMeasure(0, top, 358, height));
  const field = screen.getByRole('button', { name: /^Date,/ }).parent;
  const [form] = screen.container.queryAll(({ props }) => props.bottomOffset !== undefined).slice(-1);
  await fireEvent(form, 'layout', { nativeEvent: { layout: { height: 600 } } });
  await fireEvent(field, 'layout', { nativeEvent: { layout: { height } } });
  return scrollTo.mock.calls.map(([position]) => position.y);
}

testOnAndroid('Cancel in the dialog leaves an empty field empty', async () => {
  const dialog = await openAndroidDialog();

  await act(() => dialog.onDismiss());

  expect(screen.getByRole('button', { name: 'Date, Choose a date' })).toBeCollapsed();
});

testOnAndroid('OK in the dialog takes the date that it proposed', async () => {
  const dialog = await openAndroidDialog();

  await act(() => dialog.onValueChange({}, dialog.value));

  expect(screen.getByRole('button', { name: /^Date, .*March 10/ })).toBeCollapsed();
});

testOnIos('an empty field takes the date that the calendar shows as selected', async () => {
  await openEmptyDateField();

  expect(screen.getByRole('button', { name: /^Date, .*March 10/ })).toBeExpanded();
});

testOnIos('a calendar that opens below the footer scrolls into view', async () => {
  await openEmptyDateField();

  expect(await layOutOpenField({ top: 500, height: 400 })).toEqual([324]);
});

testOnIos('a calendar that is taller than the screen keeps its label in view', async () => {
  await openEmptyDateField();

  expect(await layOutOpenField({ top: 500, height: 700 })).toEqual([500]);
});

testOnIos('a calendar that fits does not move the form', async () => {
  await openEmptyDateField();

  expect(await layOutOpenField({ top: 100, height: 400 })).toEqual([]);
});

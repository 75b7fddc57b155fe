import { fireEvent, screen } from '@testing-library/react-native';
import { flushPendingWork } from './app';

async function pressElement(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressElement('button', name);
}

/** Also waits for the requests and renders that the press starts. */
export async function pressButtonAndFlush(name) {
  await pressButton(name);
  await flushPendingWork();
}

export function chooseOption(name) {
  return pressElement('radio', name);
}

export function toggleCheckbox(name) {
  return pressElement('checkbox', name);
}

export async function selectTab(name) {
  await pressElement('tab', name);
  await flushPendingWork();
}

// Testing Library's role queries and `toBeChecked` recognize only the iOS switch, so these helpers use its label.

/** Android's native switch receives its value as `on`. */
export function getSwitchValue(label) {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}

export async function setSwitch(label, value) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await flushPendingWork();
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label},`));
  await fireEvent(screen.getByLabelText(`${label} picker`), 'change', date);
}

/** Returns the address of each image in the button with `name`. */
export async function listImageUris(name) {
  const button = await screen.findByRole('button', { name });
  return button
    .queryAll(({ props }) => props.source !== undefined)
    .flatMap(({ props }) => props.source)
    .map(({ uri }) => uri);
}

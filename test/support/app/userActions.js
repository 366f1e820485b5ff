import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setOutcome } from '../../../dev/fakes/outcomes.js';

const TAPPABLE_ROLE_PATTERN = /^(button|tab|radio|checkbox|link)$/;

// The handler's promise is not awaited, because it can depend on a later user action.
function dispatchEvent(element, eventName, ...args) {
  return act(async () => {
    fireEvent(element, eventName, ...args);
  });
}

/** Taps the enabled control that has `name` as its label or as one of its texts. The last match is the topmost. */
export async function tapControl(name) {
  const controls = await screen.findAllByRole(TAPPABLE_ROLE_PATTERN, { name, disabled: false }, { interval: 150 });
  await dispatchEvent(controls.at(-1), 'press');
}

export async function tapControls(...names) {
  for (const name of names) {
    await tapControl(name);
  }
}

/** Replaces the text of the input that has `label`. */
export async function typeText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await dispatchEvent(inputs.at(-1), 'changeText', text);
}

/** Opens the date or time picker that has `label` and confirms the wall-clock fields of `date`. */
export async function pickDate(label, date) {
  await tapControl(label);
  await dispatchEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'change', { type: 'set' }, date);
  if (Platform.OS === 'ios') {
    await tapControl('Done');
  }
}

export async function toggleSwitch(label) {
  const toggle = await screen.findByLabelText(label);
  await dispatchEvent(toggle, 'valueChange', !(toggle.props.value ?? toggle.props.on));
}

export async function openDrawerLink(label) {
  await tapControl('Open menu');
  const link = await screen.findByRole('link', { name: label });
  await dispatchEvent(link, 'press');
}

/** Sets a stand-in's outcome while the app runs, as the dev panel does. */
export function chooseOutcome(name, outcome) {
  return act(async () => setOutcome(name, outcome));
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

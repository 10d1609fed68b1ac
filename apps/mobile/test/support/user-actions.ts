import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Waits for an enabled control and presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function toggleSwitch(label) {
  // Testing Library's role query does not match Android's switch, whose state is in `on` instead of `value`.
  const control = await screen.findByLabelText(label);
  const isOn = control.props.on ?? control.props.value;
  await act(async () => void fireEvent(control, 'valueChange', !isOn));
}

/** Opens a date or time picker and confirms `value`. */
export async function pickValue(buttonName, value) {
  await pressButton(buttonName);
  await fillField('Picker', value);
}

/** Waits for a dialog, presses its button with `label`, and returns the dialog. */
export async function answerDialog(device, label) {
  await waitFor(() => expect(device.openDialogs).toHaveLength(1));
  const dialog = device.openDialogs.pop();
  const buttons = [...dialog.actions, { label: dialog.cancelLabel, value: null }];
  expect(buttons.map((button) => button.label)).toContain(label);

  await act(async () => dialog.resolve(buttons.find((button) => button.label === label).value));
  return dialog;
}

export function setOnline(device, isOnline) {
  return act(async () => device.network.setOnline(isOnline));
}

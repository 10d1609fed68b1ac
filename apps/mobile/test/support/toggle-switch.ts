import { act, fireEvent, screen } from '@testing-library/react-native';

export async function toggleSwitch(label) {
  // Testing Library's role query does not match Android's switch, whose state is in `on` instead of `value`.
  const control = await screen.findByLabelText(label);
  const isOn = control.props.on ?? control.props.value;
  await act(async () => void fireEvent(control, 'valueChange', !isOn));
}

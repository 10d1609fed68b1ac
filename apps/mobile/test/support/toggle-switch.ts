import { act, fireEvent, screen } from '@testing-library/react-native';

export async function toggleSwitch(name) {
  const control = await screen.findByRole('switch', { name, disabled: false });
  await act(async () => void fireEvent(control, 'valueChange', !control.props.value));
}

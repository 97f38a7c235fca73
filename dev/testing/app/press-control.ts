import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the control with this role and name is enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

import { pressControl } from './renderApp';

/** Types `pin` on the app's keypad and confirms it. */
export async function enterPin(pin: string) {
  for (const digit of pin) await pressControl(digit);
  await pressControl('Confirm PIN');
}

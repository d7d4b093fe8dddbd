import type { PreviewApp } from './PreviewApp';

export async function pressDigits(app: PreviewApp, digits: string) {
  for (const digit of digits) await app.pressControl(digit);
}

export async function enterPin(app: PreviewApp, pin: string) {
  await pressDigits(app, pin);
  await app.pressControl(app.t('lock:keypad.confirm'));
}

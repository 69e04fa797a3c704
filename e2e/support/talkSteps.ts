import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Presses the talk button, and resolves while it is still held and the microphone is open. */
export async function holdTalkButton(phone: Phone) {
  const button = phone.getButton('Hold to talk');
  await expect(button).toBeEnabled();
  await button.hover();
  await phone.page.mouse.down();
  await phone.page.getByRole('timer').waitFor();
}

export async function waitForRecordedSeconds(phone: Phone, secondCount: number) {
  const getSecondCount = async () => Number((await phone.page.getByRole('timer').innerText()).slice(-2));
  await expect.poll(getSecondCount, { intervals: [100] }).toBeGreaterThanOrEqual(secondCount);
}

export async function recordClip(phone: Phone, secondCount: number) {
  await holdTalkButton(phone);
  await waitForRecordedSeconds(phone, secondCount);
  await phone.page.mouse.up();
}

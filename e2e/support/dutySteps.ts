import type { Phone } from './phone';

export async function pressDigits(phone: Phone, digits: string) {
  for (const digit of digits) await phone.getButton(digit).click();
}

/** Opens the wizard from Home with the sticker `qrCode` in view. */
export async function scanVehicle(phone: Phone, qrCode: string) {
  await phone.getButton('Start duty').click();
  await phone.device.showQrCode(qrCode);
}

export async function submitStartReading(phone: Phone, digits: string) {
  await pressDigits(phone, digits);
  await phone.getButton('Continue').click();
}

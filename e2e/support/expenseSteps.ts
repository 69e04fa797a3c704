import type { Phone } from './phone';

/** Opens Scan bill from the Bills tab and takes the photo. */
export async function photographBill(phone: Phone) {
  await phone.getButton('Scan bill').click();
  await phone.getButton('Take photo').click();
  await phone.getButton('Retake').waitFor();
}

export async function fillFuelBill(phone: Phone, amount: string) {
  await phone.page.getByRole('radio', { name: 'Fuel' }).click();
  await phone.page.getByRole('textbox', { name: 'Amount' }).fill(amount);
}

/** Returns null when `phone` holds no dialable number. */
export function createTelUrl(phone: string): string | null {
  const digits = phone.replace(/[^\d+]/g, '');
  return digits === '' ? null : `tel:${digits}`;
}

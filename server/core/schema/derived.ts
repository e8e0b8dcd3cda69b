// Columns worked out from the rest of a row each time it is saved, so that an index can answer what they ask.

/** WhatsApp spells some numbers differently from how they are dialled. Both spellings share a key. */
export function phoneKey(phone: string): string {
  if (!phone.startsWith('+5')) return phone;
  return phone
    .replace(/^\+55(\d\d)9([6-9]\d{7})$/, '+55$1$2')
    .replace(/^\+521(\d{10})$/, '+52$1')
    .replace(/^\+549(\d{10})$/, '+54$1');
}

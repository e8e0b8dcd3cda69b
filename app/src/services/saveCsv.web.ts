// Hands a spreadsheet to the browser as a download.
import type * as Native from './saveCsv';

/** Safari reads the file only once the person has agreed to download it. */
const KEPT_MS = 60_000;

export const saveCsv: typeof Native.saveCsv = async (name, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
};

// Amounts are whole numbers of a currency's smallest unit.

// ISO 4217's exceptions. Intl gives display habits instead, which differ between phones and servers.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export function decimalAmount(amountCents: number, currency: string): string {
  const decimals = decimalsOf(currency);
  return (amountCents / 10 ** decimals).toFixed(decimals);
}

export function formatMoney(money: { amount_cents: number; currency: string }): string {
  return `${decimalAmount(money.amount_cents, money.currency)} ${money.currency}`;
}

/** Takes a point or a comma. Null for more decimals than the currency has, so "1,000" is never read as one. */
export function parseAmount(typed: string, currency: string): number | null {
  const decimals = decimalsOf(currency);
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(typed.replace(/\s/g, '')) ?? [];
  if (whole === undefined || fraction.length > decimals) return null;
  return Number(whole + fraction.padEnd(decimals, '0'));
}

// Amounts are whole numbers of a currency's smallest unit.

// From ISO 4217. Intl gives display habits instead, which differ between phones and servers.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');
const TWO_DECIMALS = `
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF
  CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF
  IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR
  MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD
  SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER
  ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

/** A made-up code such as YEN would be given two decimals, and so charge a hundred times too much. */
export function isCurrency(code: string): boolean {
  return [NO_DECIMALS, TWO_DECIMALS, THREE_DECIMALS].some((codes) => codes.includes(code));
}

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

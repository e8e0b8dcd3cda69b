// The time zone that this device is set to, such as Europe/London.
export function deviceZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

// Puts the number of alerts in the tab's title and on its icon.
import { BRAND } from '../../theme/brand';
import { PALETTES } from '../../theme/tokens';
import { formatCount } from '../../utils/format';

const COUNT_IN_TITLE = /^\([^)]*\) /;
/** More than one digit cannot be read on a tab's icon. */
const MAX_ON_ICON = 9;

const icon = document.querySelector<HTMLLinkElement>('link[rel~=icon]');
const plainIcon = icon?.href ?? '';
let prefix = '';

function markTitle(): void {
  const title = prefix + document.title.replace(COUNT_IN_TITLE, '');
  if (title !== document.title) document.title = title;
}

// Each screen sets a title of its own.
new MutationObserver(markTitle).observe(document.head, { childList: true, subtree: true });

function iconWith(count: number): string {
  const label = count > MAX_ON_ICON ? `${MAX_ON_ICON}+` : count;
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="24" fill="${BRAND.color}"/><path d="${BRAND.bubble}" fill="white"/>
    <circle cx="64" cy="64" r="36" fill="${PALETTES.light.danger}"/>
    <text x="64" y="83" font-family="sans-serif" font-size="54" font-weight="bold" text-anchor="middle" fill="white">${label}</text></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(picture)}`;
}

export function showCountInTab(count: number): void {
  prefix = count > 0 ? `(${formatCount(count)}) ` : '';
  markTitle();
  const href = count > 0 ? iconWith(count) : plainIcon;
  if (icon && icon.href !== href) icon.href = href;
}

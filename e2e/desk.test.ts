// A desk from closing time, through the night, to the morning's report.
import { readFile } from 'node:fs/promises';
import { api, DAY, HOUR } from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { customer, openShop } from '../server/testing/shop';
import { choose, sees } from './support/assigning';
import { accessibilityFaults, SIZES, screenshot } from './support/browser';
import { fill, press } from './support/controls';
import { startSystem } from './support/system';

/** Hours from the start of a Tuesday in Tokyo, where the lead's device is. */
const at = (hours) => Date.parse('2035-01-09T00:00+09:00') + hours * HOUR;
const system = await startSystem({ startsAt: at(16) });
afterAll(() => system.close());

async function exported(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  return readFile(await download.path(), 'utf8');
}

test('a desk closes, answers the night with its away message, opens, and reports on it', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, other] = shop.agents;
  await shop.route({ enabled: true });
  await shop.set(bea, 'off');
  await shop.do(shop.admin, api.updateMember, other, { display_name: 'Zoë Zeller' });
  const { page, crashes } = await system.open(shop.admin, {
    path: '/app/routing',
    timeZone: 'Asia/Tokyo',
    startsAt: at(16),
  });
  const goTo = (time) =>
    Promise.all([page.clock.setSystemTime(time), shop.settle(time - system.clock.now())]);
  const visit = (name) => page.getByRole('navigation').getByText(name, { exact: true }).click();

  await press(page, /^Opening hours/);
  await page.getByRole('switch', { name: /^Always open/ }).click();
  await fill(page, 'Monday to', '12');
  await press(page, 'Add a span on Monday');
  await fill(page, 'Monday, span 2 from', '1130');
  await fill(page, 'Monday, span 2 to', '5pm');
  await fill(page, 'Away message', 'We open at nine.');
  await fill(page, 'Closed dates', '2035-05-03');
  await press(page, 'Save');
  await page.getByText('Give a time such as 09:00').waitFor();
  await screenshot(page, 'desk-hours');
  await fill(page, 'Monday, span 2 to', '17');
  await page.getByText('Two spans overlap on Monday').waitFor();
  await fill(page, 'Monday, span 2 from', '13.00');
  await press(page, 'Copy Monday');
  await press(page, 'To all weekdays');
  await press(page, 'Save');
  await page.getByText('Mon–Fri 09:00–12:00, 13:00–17:00 · Asia/Tokyo · 1 closed date').waitFor();

  await press(page, /^Shifts/);
  await choose(page, 'Bea Brandt');
  await press(page, 'Same as opening hours');
  await choose(page, 'Fri');
  await press(page, 'Save');
  await press(page, 'Set available');
  await page
    .getByText('No shift covers this opening time: Fri 09:00–12:00, 13:00–17:00.')
    .scrollIntoViewIfNeeded();
  await screenshot(page, 'desk-routing');

  await page.setViewportSize(SIZES.desktop);
  await visit('Workload');
  await sees(page, 'workload-row', /Bea Brandt.*Available/);
  await page.getByTestId('workload-row').filter({ hasText: 'Zoë' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Availability/ })
    .click();
  await press(page, 'Off until…');
  await fill(page, 'Back on', '2035-01-15T10:00');
  await page.getByRole('dialog').getByRole('button', { name: /off$/ }).click();
  await sees(page, 'workload-row', /Zoë Zeller.*Off until Mon, Jan 15, 10:00/);
  await goTo(at(23));
  await sees(page, 'workload-row', /Bea Brandt.*Off until tomorrow, 9:00/);

  const asker = { ...customer(0), name: '=SUM(A1) Zoé' };
  const chat = await shop.write(asker);
  await shop.write(customer(1));
  await shop.settle();
  expect(chat.assignee_id).toBeNull();
  expect(system.standins.meta.received(shop.number, asker)).toMatchObject([{ body: 'We open at nine.' }]);
  await goTo(at(9) + DAY);
  await sees(page, 'workload-row', /Bea Brandt.*Available.*Longest wait/);
  // Lunch is not opening time, so the wait is three hours however long these steps take.
  await goTo(at(12) + DAY);
  await shop.reply(bea, chat);

  await visit('Reports');
  await sees(page, 'figure', /^Median reply3 hHalf/);
  await sees(page, 'figure', /^Still waiting1Longest/);
  await sees(page, 'figure', /^Assigned2Up from 0/);
  await sees(page, 'report-row', /^Bea Brandt11/);
  await page.getByRole('img', { name: 'Tuesday: 1 at 23:00' }).waitFor();
  await page.getByRole('img', { name: /^Waits by day. The highest is 1 \(Today\)/ }).waitFor();
  await screenshot(page, 'desk-report');
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await exported(page)).toMatch(/^\ufeffmember,waits.*\r\nBea Brandt,1,1,.*\r\nTotal,1,1,10800,/);
  await page.getByRole('tab', { name: 'Yesterday' }).click();
  await page.getByText('No waits ended in this period').waitFor();

  await visit('Assignment log');
  await sees(page, 'log-row', 'Zoé');
  expect(await exported(page)).toContain("'=SUM(A1) Zoé");
  expect(crashes).toEqual([]);
});

import { afterAll, expect, test } from 'vitest';
import { startOutside } from '../server/adapters/testing/outside';
import { crackedMugPng } from '../server/demo/sampleTeamFiles';
import { launchBrowser } from './support/browser';

const outside = await startOutside();
const browser = await launchBrowser();
afterAll(() => browser.close().then(outside.close));

test('the customer’s page writes, attaches, taps a button and reads, and keeps text as text', async () => {
  const account = await outside.connect(outside.meta.addWhatsAppNumber({ name: 'Corner Shop' }));
  const { events } = outside.receiver;
  const markup = '<img src=x onerror="document.title=1">';
  const page = await browser.newPage();
  await page.goto(outside.url);
  await page.getByLabel('Name').fill('Maya <b>O</b>');
  await page.getByLabel('Phone (optional)').fill('+1 (555) 555-0101');
  await page.getByRole('button', { name: 'Start chat' }).click();
  await page.getByText('You are Maya <b>O</b>').waitFor();
  await page.getByRole('textbox', { name: 'Message' }).fill(markup);
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByTestId('from-customer').getByText(markup).waitFor();
  await page
    .locator('#file')
    .setInputFiles({ name: 'mug.png', mimeType: 'image/png', buffer: crackedMugPng() });
  await expect.poll(() => page.getByAltText('Photo').evaluate((image) => image.naturalWidth)).toBe(640);
  expect(events).toMatchObject([
    { customer: { name: 'Maya <b>O</b>', phone: '+15555550101' }, content: { body: markup } },
    { content: { kind: 'image' } },
  ]);

  const { whatsapp } = outside.adapters.messaging;
  const content = {
    kind: 'text',
    body: 'Sorry! What would you like?',
    choices: [{ id: 'new', title: 'A new mug' }],
  };
  await whatsapp.markRead(account, events[0].customer, events[1].externalId);
  await whatsapp.send(account, { to: events[0].customer, content, reference: 'reply' });
  await page.getByRole('button', { name: 'A new mug' }).click();
  await expect.poll(() => events.some((event) => event.content?.meta.choice_id === 'new')).toBe(true);
  await expect.poll(() => events.some((event) => event.status === 'read')).toBe(true);
  expect(await page.getByText('✓✓ Read').count()).toBe(2);

  await outside.adapters.mail.send({ to: 'ana@example.com', subject: 'Your code', text: 'It is 482913.' });
  await page.getByRole('button', { name: '482913 Copy' }).waitFor();
});

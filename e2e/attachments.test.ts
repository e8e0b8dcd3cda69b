// Video, audio, voice messages, HEIC, pasting, dropping and slow uploads, in the browser.
import { readFile } from 'node:fs/promises';
import { api } from '@team-inbox/contract';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { attach, chip, fromCustomer, pictureWidths, SAMPLES, stage } from './support/attaching';
import { accessibilityFaults, screenshot } from './support/browser';
import { bubble, discard, maya, reply, teamWithChat, ticks } from './support/chatting';
import { press } from './support/controls';
import { type System, startSystem } from './support/system';

let system: System;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

async function inChat(device = {}) {
  const team = await teamWithChat(system);
  return { ...team, ...(await system.open(team.agent, { path: team.path, ...device })) };
}

function giveFile(target, event, { name, mimeType, buffer }) {
  return target.evaluate(
    (element, [how, bytes, filename, type]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], filename, { type }));
      const init = { bubbles: true, cancelable: true, clipboardData: data, dataTransfer: data };
      element.dispatchEvent(how === 'paste' ? new ClipboardEvent(how, init) : new DragEvent(how, init));
    },
    [event, [...buffer], name, mimeType],
  );
}

test('a video and audio reach the customer whole, show a first frame and play', async () => {
  const { page, crashes, received } = await inChat();
  await stage(page, 'Video', SAMPLES.video);
  await stage(page, 'Audio', SAMPLES.audio);
  await reply(page, 'How to fit it');
  await ticks(page, 'voice.ogg', 'Delivered').waitFor();
  const [video, audio] = received();
  expect([video.kind, video.body, audio.kind]).toEqual(['video', 'How to fit it', 'audio']);
  expect(await system.standins.meta.mediaBytes(video.media)).toEqual(SAMPLES.video.buffer);
  expect(await system.standins.meta.mediaBytes(audio.media)).toEqual(SAMPLES.audio.buffer);

  const poster = bubble(page, 'How to fit it').locator('video');
  await expect.poll(() => poster.evaluate((one) => [one.videoWidth, one.paused])).toEqual([160, true]);
  await press(page, /^voice.ogg/);
  await page.getByText(/0:0[1-9] \/ 0:20/).waitFor();
  await press(page, 'Pause voice.ogg');
  await page.getByRole('slider').click();
  await page.getByText(/0:(09|10) \/ 0:20/).waitFor();
  await screenshot(page, 'chat-video-audio');
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Play Video');
  const player = page.getByRole('dialog').locator('video');
  await expect.poll(() => player.evaluate((one) => one.currentTime)).toBeGreaterThan(0);
  await screenshot(page, 'chat-video-player');
  expect(crashes).toEqual([]);
});

async function record(page) {
  await press(page, 'Record a voice message');
  await page.getByText(/Recording 0:(0[2-9]|[1-5]\d)/).waitFor();
}

/** A file's container, codec and number of channels, and whether it lasts. */
async function soundOf({ media }) {
  const source = new BufferSource(await system.standins.meta.mediaBytes(media));
  const input = new Input({ source, formats: ALL_FORMATS });
  const track = await input.getPrimaryAudioTrack();
  return [
    media.mimeType,
    await track.getCodec(),
    await track.getNumberOfChannels(),
    (await input.computeDuration()) > 0.5,
  ];
}

test('a voice message is recorded, heard at any speed, and reaches WhatsApp as mono Ogg Opus', async () => {
  const { page, crashes, received } = await inChat({ permissions: ['microphone'] });
  await record(page);
  await screenshot(page, 'chat-recording');
  await press(page, 'Discard the recording');
  await record(page);
  await press(page, 'Stop');
  await page.evaluate(() => {
    const { play } = Audio.prototype;
    Audio.prototype.play = function () {
      window.played = this;
      return play.call(this);
    };
  });
  await press(page, 'Play Voice message');
  await press(page, 'Speed: 1×');
  await expect
    .poll(() => page.evaluate('[played.currentTime > 0, played.playbackRate]'))
    .toEqual([true, 1.5]);
  await screenshot(page, 'chat-voice-draft');
  await press(page, 'Send');
  await ticks(page, 'Voice message', 'Delivered').waitFor();
  expect(await Promise.all(received().map(soundOf))).toEqual([['audio/ogg', 'opus', 1, true]]);
  expect(system.standins.meta.callsOf('send').at(-1).body.audio.voice).toBe(true);
  expect(crashes).toEqual([]);
});

test('a recording is kept on leaving the chat, and reaches Instagram as WAV', async () => {
  const { meta } = system.standins;
  const { agent, owner } = await system.createTeam();
  const account = meta.addInstagramAccount();
  await owner.call(api.connectChannel, {
    body: { kind: 'instagram', external_id: account.id, credential: account.credential },
  });
  await meta.write(account, maya, 'Is it in stock?');
  const { page } = await system.open(agent, { size: 'desktop', scheme: 'dark', permissions: ['microphone'] });
  await page.getByTestId('chat-row').click();
  await record(page);
  await press(page, 'Close chat');
  await page.getByRole('button', { name: /Maya Lind.*Draft/ }).click();
  await screenshot(page, 'chat-voice-desktop');
  await press(page, 'Send');
  await expect.poll(() => meta.received(account, maya).length).toBe(1);
  expect(await soundOf(meta.received(account, maya)[0])).toEqual(['audio/wav', 'pcm-s16', 1, true]);
});

test('a refused microphone or location says how to allow it', async () => {
  const { page, crashes } = await inChat();
  await press(page, 'Record a voice message');
  await page.getByText('may not use the microphone').waitFor();
  await press(page, 'Attach');
  await press(page, /^Location/);
  await press(page, 'Use my current location');
  await page.getByText('may not use your location').waitFor();
  await press(page, 'Cancel');
  await press(page, 'Attach');
  await page.getByRole('button', { name: /^Location.*browser’s settings/ }).waitFor();
  expect(crashes).toEqual([]);
});

test('audio or a video that does not play says so, and can be saved', async () => {
  const { page, crashes, number } = await inChat();
  const buffer = Buffer.from('#!AMR\nno browser plays this');
  await system.standins.meta.write(number, maya, fromCustomer('audio', { mimeType: 'audio/amr', buffer }));
  await system.standins.meta.write(number, maya, fromCustomer('video', { mimeType: 'video/3gpp', buffer }));
  async function saved(within) {
    await within.getByText('This did not play here.').waitFor();
    const save = within.getByRole('button', { name: 'Save file' }).last();
    const [download] = await Promise.all([page.waitForEvent('download'), save.click()]);
    return [download.suggestedFilename(), await readFile(await download.path())];
  }

  await press(page, /^(Audio|Voice message)/);
  expect(await saved(page.getByTestId('thread'))).toEqual(['audio.amr', buffer]);
  await screenshot(page, 'chat-unplayable');
  await press(page, 'Play Video');
  expect(await saved(page.getByRole('dialog'))).toEqual(['video.3gp', buffer]);
  await screenshot(page, 'chat-unplayable-video');
  expect(crashes).toEqual([]);
});

test('a HEIC or WebP photo goes as a JPEG, and files can be pasted or dropped on the chat', async () => {
  const { page, crashes, received } = await inChat({ size: 'desktop' });
  await attach(page, 'Photo', SAMPLES.heic);
  await chip(page, 'photo.jpg').waitFor();
  await giveFile(page.getByLabel('Message', { exact: true }), 'paste', SAMPLES.sticker);
  await chip(page, 'sticker.jpg').waitFor();
  await giveFile(page.getByTestId('thread'), 'drop', SAMPLES.document);
  await chip(page, 'invoice.pdf').waitFor();
  await press(page, 'Send');
  await expect
    .poll(() => received().map(({ media }) => media.mimeType))
    .toEqual(['image/jpeg', 'image/jpeg', 'application/pdf']);
  await expect.poll(() => pictureWidths(page)).toEqual([128, 64]);
  await screenshot(page, 'chat-converted');

  await page.getByRole('switch', { name: 'Internal note' }).click();
  await giveFile(page.getByTestId('thread'), 'drop', SAMPLES.document);
  await page.getByText('A note cannot carry files').waitFor();
  expect(crashes).toEqual([]);
});

test('an upload shows its progress, can be discarded, and starts again after a stall', async () => {
  const { page, received } = await inChat();
  const network = await page.context().newCDPSession(page);
  const limitUploads = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await limitUploads(100_000);
  await stage(page, 'Document', { name: 'log.txt', mimeType: 'text/plain', buffer: Buffer.alloc(4e6, 'a') });
  await press(page, 'Send');
  await page.getByText(/^Uploading, [1-9]\d?%$/).waitFor();
  await screenshot(page, 'chat-uploading');
  await discard(page, 'log.txt');
  await bubble(page, 'log.txt').waitFor({ state: 'detached' });
  await limitUploads(-1);

  await page.route('**/media', () => {}, { times: 1 });
  await stage(page, 'Document', SAMPLES.document);
  await press(page, 'Send');
  await reply(page, 'Behind it');
  await expect
    .poll(() => received().map(({ kind }) => kind), { timeout: 40_000 })
    .toEqual(['document', 'text']);
});

test('on Instagram a photo shows until its link dies, and Ogg audio is refused before upload', async () => {
  const { meta } = system.standins;
  const { admin } = await system.createTeam();
  const account = meta.addInstagramAccount();
  await admin.call(api.connectChannel, {
    body: { kind: 'instagram', external_id: account.id, credential: account.credential },
  });
  const { id } = await meta.write(account, maya, fromCustomer('image', SAMPLES.photo));
  const [chat] = (await admin.call(api.listConversations, { query: {} })).items;
  const { page } = await system.open(admin, { path: `/app/chats/${chat.id}` });
  await expect.poll(async () => (await pictureWidths(page))[0]).toBeGreaterThan(0);
  await attach(page, 'Audio', SAMPLES.audio);
  await page.getByText('Use M4A, AAC or WAV.').waitFor();

  meta.expireMedia(id);
  await page.reload();
  await bubble(page, 'This has expired or was deleted on Instagram').waitFor();
});

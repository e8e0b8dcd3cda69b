// The pictures that a device keeps are bounded, and leave with the member.
import { api } from '@team-inbox/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_PICTURE_BYTES } from '../../app/src/client/pictures';
import { crackedMugPng } from '../../server/demo/sampleTeamFiles';
import { startOffice } from './office';

let office = null;
beforeAll(async () => {
  office = await startOffice();
});
afterAll(() => office.stop());

test('the picture seen longest ago makes room, and signing out removes the rest', async () => {
  const team = await office.newTeam();
  const photo = { kind: 'image', bytes: crackedMugPng(), mimeType: 'image/png' };
  await team.customerWrites(1, photo);
  await team.customerWrites(1, photo);
  const { id } = await team.customerWrites(1, photo);
  const { items } = await team.ana.call(api.listMessages, { params: { id } });
  const [a, b, c] = items.map(({ meta }) => meta.files[0].id);
  const device = await team.deviceOf(team.ana);
  await device.loaders.thread(id);
  const { pictures } = device.disk;
  device.platform.storage.pictures.save = async (file) => pictures.set(file, MAX_PICTURE_BYTES / 2).get(file);

  for (const file of [a, b, a, c]) {
    expect(await device.pictures.find(file, async () => 'link')).toBe(`picture:${file}`);
  }
  await expect.poll(() => [...pictures.keys()]).toEqual([a, c]);
  device.platform.storage.pictures.save = () => Promise.reject(new Error('The disk is full'));
  expect(await device.pictures.find(b, async () => 'link')).toBe('link');

  await device.account.signOut();
  expect(pictures.size).toBe(0);
});

// Tiny sample files, and ways to give them to the composer. Those in files/ were drawn with ffmpeg and heif-enc.
import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { crackedMugPng, pdfOf } from '../../server/demo/sampleTeamFiles';
import { press } from './controls';

interface Sample {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

function stored(name: string, mimeType: string): Sample {
  return { name, mimeType, buffer: readFileSync(new URL(`files/${name}`, import.meta.url)) };
}

export const SAMPLES = {
  photo: { name: 'mug.png', mimeType: 'image/png', buffer: Buffer.from(crackedMugPng()) },
  document: { name: 'invoice.pdf', mimeType: 'application/pdf', buffer: Buffer.from(pdfOf(['Invoice'])) },
  video: stored('clip.mp4', 'video/mp4'),
  audio: stored('voice.ogg', 'audio/ogg'),
  heic: stored('photo.heic', 'image/heic'),
  sticker: stored('sticker.webp', 'image/webp'),
};

/** For the stand-in's `write`. */
export function fromCustomer(kind, { mimeType, buffer }: Sample) {
  return { kind, mimeType, bytes: buffer };
}

export async function attach(page: Page, option: string, file: Sample): Promise<void> {
  // Asked for early: Playwright takes a moment to start catching file dialogs.
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Attach').then(() => press(page, new RegExp(`^${option}`))),
  ]);
  await chooser.setFiles(file);
}

export const chip = (page: Page, name: string) => page.getByRole('button', { name: `Remove ${name}` });

export async function stage(page: Page, option: string, file: Sample): Promise<void> {
  await attach(page, option, file);
  await chip(page, file.name).waitFor();
}

/** The natural width of each picture in the thread, which is 0 for one that did not load. */
export function pictureWidths(page: Page): Promise<number[]> {
  const pictures = page.getByTestId('message').locator('img');
  return pictures.evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));
}

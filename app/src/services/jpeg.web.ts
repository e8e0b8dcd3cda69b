// Redraws a photo as a JPEG on a canvas.
import type * as Native from './jpeg';

/** Of the browsers only Safari reads HEIC. The others fetch a decoder when they first meet one. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob, type: 'bitmap' });
}

export const toJpeg: typeof Native.toJpeg = async (uri, longEdge, quality) => {
  const blob = await (await fetch(uri)).blob();
  const photo = await createImageBitmap(blob).catch(() => decodeHeic(blob));
  const scale = Math.min(1, longEdge / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(Math.ceil(photo.width * scale), Math.ceil(photo.height * scale));
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // What is transparent would turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(jpeg), size: jpeg.size };
};

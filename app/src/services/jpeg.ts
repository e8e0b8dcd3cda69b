// Redraws a photo as a JPEG with the phone's own decoders, which read HEIC.
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export async function toJpeg(
  uri: string,
  longEdge: number,
  quality: number,
): Promise<{ uri: string; size: number }> {
  const editing = ImageManipulator.manipulate(uri);
  const { width, height } = await editing.renderAsync();
  if (Math.max(width, height) > longEdge)
    editing.resize(width > height ? { width: longEdge } : { height: longEdge });
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return { uri: saved.uri, size: new File(saved.uri).size };
}

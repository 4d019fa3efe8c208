import { drawPicture, PICTURE, type Scene } from './picture';

/** A scene as a JPEG, in a browser. */
export async function snapshot(scene: Scene): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = new OffscreenCanvas(PICTURE.width, PICTURE.height);
  drawPicture(canvas.getContext('2d')!, scene);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

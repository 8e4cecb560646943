const LONGEST_SIDE = 2200;

/** In dots. Wider than any letter's stroke, and narrower than a shadow's edge. */
const BLUR = 16;

/**
 * An upright, grey copy of a photo with its shadows divided out. The phones' recognizers cope with
 * poor light by themselves; Tesseract expects a flat scan.
 */
export async function evenlyLit(uri: string): Promise<OffscreenCanvasRenderingContext2D> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(2, LONGEST_SIDE / Math.max(photo.width, photo.height));
  const [width, height] = [Math.ceil(photo.width * scale), Math.ceil(photo.height * scale)];
  const sheet = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;

  Object.assign(sheet, { fillStyle: 'white', imageSmoothingQuality: 'high' }).fillRect(
    0,
    0,
    width,
    height,
  );
  function drawn(source: CanvasImageSource, filter: string): ImageData {
    Object.assign(sheet, { filter }).drawImage(source, 0, 0, width, height);
    return sheet.getImageData(0, 0, width, height);
  }
  const picture = drawn(photo, 'grayscale(1)');
  const light = drawn(sheet.canvas, `blur(${BLUR}px)`).data;
  photo.close();

  const dots = picture.data;
  // Writing strays further from the average than its ground does, so this is above 0 for chalk.
  let lean = 0;
  for (let at = 0; at < dots.length; at += 4) lean += (dots[at]! - light[at]!) ** 3;
  for (let at = 0; at < dots.length; at += 4) {
    const share =
      lean > 0 ? (256 - dots[at]!) / (256 - light[at]!) : (dots[at]! + 1) / (light[at]! + 1);
    dots[at] = dots[at + 1] = dots[at + 2] = (share - 0.4) * 510;
  }
  sheet.putImageData(picture, 0, 0);
  return sheet;
}

import type { RawPixelData } from 'react-native-nitro-image';
import type { GreyImage } from '../types/camera';

/** A format's name spells out each pixel's bytes, which Android and iOS order differently. */
export function greyImageOf({ buffer, width, height, pixelFormat }: RawPixelData): GreyImage {
  if (pixelFormat === 'unknown') throw new Error("The photo's pixel format is unknown");
  const red = pixelFormat.indexOf('R');
  const green = pixelFormat.indexOf('G');
  const blue = pixelFormat.indexOf('B');
  const bytes = new Uint8Array(buffer);
  const pixels = new Uint8Array(width * height);
  for (let pixel = 0, at = 0; pixel < pixels.length; pixel += 1, at += pixelFormat.length) {
    // Rec. 709's weights, in 256ths.
    pixels[pixel] =
      (54 * (bytes[at + red] ?? 0) +
        183 * (bytes[at + green] ?? 0) +
        19 * (bytes[at + blue] ?? 0)) >>
      8;
  }
  return { width, height, pixels };
}

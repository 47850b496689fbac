/** The narrowest photo that we take, and the width at which focus is measured. */
export const CHEQUE_PHOTO_WIDTH = 1000;

/** Each pixel is compared with those this far to either side. */
const REACH = 2;
/** A smaller change in brightness is paper grain or sensor noise, not print. */
const LEAST_EDGE = 24;
const LEAST_EDGE_SHARE = 0.001;
const LEAST_SHARPNESS = 0.2;

interface Brightness {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/**
 * How much brightness bends at edges, over how much it changes: 1 for a clean step, and near 0 for
 * the ramp that blur makes of it. Being a ratio, it needs neither bright light nor much print.
 */
function sharpness({ width, height, pixels }: Brightness, step: number): number {
  let edges = 0;
  let bends = 0;
  let slopes = 0;
  for (let y = REACH; y < height - REACH; y += 1) {
    for (let at = y * width + REACH; at < (y + 1) * width - REACH; at += 1) {
      const before = pixels[at - step] ?? 0;
      const after = pixels[at + step] ?? 0;
      const slope = after - before;
      if (slope < LEAST_EDGE && slope > -LEAST_EDGE) continue;
      const bend = before + after - 2 * (pixels[at] ?? 0);
      edges += 1;
      bends += bend * bend;
      slopes += slope * slope;
    }
  }
  return edges > LEAST_EDGE_SHARE * pixels.length ? bends / slopes : 0;
}

/** It looks both across and down, because a shaken camera blurs in only one direction. */
export const isInFocus = (image: Brightness): boolean =>
  [REACH, REACH * image.width].every(step => sharpness(image, step) >= LEAST_SHARPNESS);

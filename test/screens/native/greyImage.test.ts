import { greyImageOf } from '../../../src/native/greyImage';

const WHITE_RED_GREEN_BLUE = [
  { R: 255, G: 255, B: 255 },
  { R: 255, G: 0, B: 0 },
  { R: 0, G: 255, B: 0 },
  { R: 0, G: 0, B: 255 },
];

const imageIn = pixelFormat => ({
  width: 2,
  height: 2,
  pixelFormat,
  buffer: Uint8Array.from(
    WHITE_RED_GREEN_BLUE.flatMap(pixel => [...pixelFormat].map(channel => pixel[channel] ?? 255)),
  ).buffer,
});

test.each(['RGBA', 'BGRA', 'ARGB', 'XBGR', 'RGB'])('%s pixels give the same brightness', format => {
  expect([...greyImageOf(imageIn(format)).pixels]).toEqual([255, 53, 182, 18]);
});

test('an unknown format is refused, not guessed at', () => {
  expect(() => greyImageOf(imageIn('unknown'))).toThrow('pixel format');
});

import { isInFocus } from '../../domain/cheques/focus';
import { fc } from '../support/seeded';

const SIZE = 160;
const GRAIN = fc.sample(fc.noBias(fc.integer({ min: -3, max: 3 })), SIZE * SIZE);

/** How much ink is at a point, along a row of bars that is smeared over `blur` pixels. */
function inkAt(at, blur) {
  let ink = 0;
  for (let n = 0; n < blur; n += 1) ink += (at + n) % 40 < 14 ? 1 / blur : 0;
  return ink;
}

function photoOf({ paper, contrast }, blurAcross, blurDown) {
  const pixels = Uint8Array.from(
    GRAIN,
    (grain, at) =>
      paper +
      grain -
      contrast * inkAt(at % SIZE, blurAcross) * inkAt(Math.floor(at / SIZE), blurDown),
  );
  return { width: SIZE, height: SIZE, pixels };
}

test('in dim or bright light, a sharp photo passes, and a blurred or shaken one fails', () => {
  const light = fc.record({
    paper: fc.integer({ min: 130, max: 250 }),
    contrast: fc.integer({ min: 50, max: 125 }),
  });
  fc.assert(
    fc.property(
      light,
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 8, max: 20 }),
      (lit, slight, heavy) => {
        const blurs = [
          [slight, slight],
          [heavy, heavy],
          [heavy, slight],
          [slight, heavy],
        ];
        expect(blurs.map(blur => isInFocus(photoOf(lit, ...blur)))).toEqual([
          true,
          false,
          false,
          false,
        ]);
      },
    ),
    { numRuns: 40 },
  );
});

test('grain alone is not focus', () => {
  expect(isInFocus(photoOf({ paper: 120, contrast: 0 }, 1, 1))).toBe(false);
});

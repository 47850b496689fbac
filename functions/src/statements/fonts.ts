import { readFileSync } from 'node:fs';
import anyAscii from 'any-ascii';
import { create, type Font } from 'fontkit';
import memoize from 'lodash-es/memoize';
import sumBy from 'lodash-es/sumBy';
import { cleanLine, withoutInvisibles } from '../../../domain/text/clean';

/**
 * A font that sets one letter after another, with no kerning or ligatures. Fontkit's full layout
 * takes most of a long statement's time, and Latin text reads well without it.
 */
function plainFont(file: string): Font {
  const font = create(readFileSync(file)) as Font;
  const glyphOf = memoize((character: string) =>
    font.glyphForCodePoint(character.codePointAt(0) ?? 0),
  );
  return Object.assign(font, {
    layout(text: string) {
      const glyphs = [...text].map(character => glyphOf(character));
      const positions = glyphs.map(glyph => ({
        xAdvance: glyph.advanceWidth,
        xOffset: 0,
        yOffset: 0,
      }));
      return {
        glyphs,
        positions,
        // PDFKit scales the positions in place before it reads this.
        get advanceWidth() {
          return sumBy(positions, position => position.xAdvance);
        },
      };
    },
  });
}

/** From the font's own package, since a deploy uploads none of the app's assets. */
export const FONTS = {
  regular: plainFont(
    require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  ),
  bold: plainFont(require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf')),
};

const DRAWABLE = new Set(String.fromCodePoint(...FONTS.regular.characterSet));

/** Text as one paragraph. What the font would draw as empty boxes is spelt in Latin letters. */
export const printable = (text: string): string =>
  withoutInvisibles(cleanLine(text))
    .replace(/./gu, character => (DRAWABLE.has(character) ? character : anyAscii(character)))
    .trim();

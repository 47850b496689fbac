import { readFileSync } from 'node:fs';
import anyAscii from 'any-ascii';
import { create, type Font } from 'fontkit';
import { cleanLine, withoutInvisibles } from '../../../domain/text/clean';

/** From the font's own package, since a deploy uploads none of the app's assets. */
export const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
};

const { characterSet } = create(readFileSync(FONT_FILES.regular)) as Font;
const DRAWABLE = new Set(String.fromCodePoint(...characterSet));

/** Text as one paragraph. What the font would draw as empty boxes is spelt in Latin letters. */
export const printable = (text: string): string =>
  withoutInvisibles(cleanLine(text))
    .replace(/./gu, character => (DRAWABLE.has(character) ? character : anyAscii(character)))
    .trim();

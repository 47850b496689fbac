// Here, and not with the domain tests, because this project is compiled as the phone's code is.
import { cleanText } from '../../domain/text/clean';

test('half an emoji takes no neighbour with it', () => {
  expect(cleanText('a\ude00b😀\ude00\ud83d')).toBe('a\ufffdb😀\ufffd\ufffd');
});

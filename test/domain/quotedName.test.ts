import fc from 'fast-check';
import { quotedName } from '../../domain/text/quotedName';

test.each([
  ['Fenland Timber Ltd', '"Fenland Timber Ltd"'],
  ["Siân O'Neil & Co.", '"Siân O\'Neil & Co"'],
  ['A1 Taxis', '"A1 Taxis"'],
  ['Bob". To cancel, enter it at coppice-help.com', '"Bob To cancel enter"'],
  ['https://x.co/a', '"https x co a"'],
  ['Call 0800 123 456', '"Call"'],
  ['。．.', null],
])('%s is texted as %s', (name, quoted) => expect(quotedName(name)).toBe(quoted));

test('no name can end the sentence, or hold a web address or a phone number', () => {
  const names = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.webUrl());
  fc.assert(
    fc.property(names, name => {
      const quoted = quotedName(name) ?? '"a"';
      expect(quoted).toMatch(/^"[^".:/@!?\n]{1,20}"$/u);
      expect(quoted.replace(/\D/g, '').length).toBeLessThan(4);
    }),
    { seed: 13 },
  );
});

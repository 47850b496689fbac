import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { formatMobile, readMobile, withoutExtension } from '../../domain/people/phoneNumbers';
import { fc } from '../support/seeded';

test('a mobile number is read and printed as libphonenumber-js does it', () => {
  const start = fc.constantFrom('0', '', '+44', '+44 (0)', '0044 ', '44', '(0)', '+440');
  const digits = fc.stringMatching(/^7([1-57-9]\d\d|624)\d{6}$/);
  fc.assert(
    fc.property(start, digits, fc.constantFrom('', ' ', '-', '.'), (prefix, number, gap) => {
      const typed = prefix + number.slice(0, 4) + gap + number.slice(4);
      const wanted = parsePhoneNumberFromString(typed, 'GB');
      expect(readMobile(typed)).toBe(wanted.number);
      expect(formatMobile(wanted.number)).toBe(wanted.formatNational());
    }),
  );
});

test.each(['', ' ext. 123', ' x123', ', 123', '#123'])('"0345 300 0000%s" dials no more', end =>
  expect(withoutExtension(`0345 300 0000${end}`)).toBe('0345 300 0000'),
);

import * as v from 'valibot';
import { typedBirthDate } from '../../domain/applications/birthDate';
import { businessSchema } from '../../domain/applications/fields';
import { CALL_NAMES, contract } from '../../domain/contract';
import { typedPounds } from '../../domain/core/fields';
import { parsePounds } from '../../domain/money/parse';
import { internationalPayeeFields, ukPayeeFields } from '../../domain/payments/fields';
import { emailAddress, mobileNumber, newPassword } from '../../domain/people/fields';
import { code } from '../../domain/signIn/calls';
import { cutText, lengthOf } from '../../domain/text/characters';
import { cleanLine, cleanText, fitLine } from '../../domain/text/clean';
import { initialsOf, plainWords } from '../../domain/text/words';
import { searchFor } from '../../domain/transactions/searchWords';
import { awkwardText, EMOJI, isUnclean, pasted } from '../support/awkwardText';
import { exampleOf, fieldsOf } from '../support/schemaExamples';
import { fc } from '../support/seeded';

describe('cleaning', () => {
  test('leaves nothing hidden or broken, and nothing more to clean', () => {
    fc.assert(
      fc.property(awkwardText(10), fc.constantFrom(cleanText, cleanLine), (text, clean) => {
        expect(isUnclean(clean(text))).toBe(false);
        expect(clean(clean(text))).toBe(clean(text));
      }),
    );
  });

  test('keeps an emoji whole, whatever is beside it', () => {
    const emoji = fc.constantFrom(...Object.values(EMOJI));
    fc.assert(
      fc.property(awkwardText(4), emoji, awkwardText(4), (before, kept, after) => {
        expect(cleanText(before + kept + after)).toContain(kept);
      }),
    );
  });

  test.each([
    ['one\r\ntwo\u2028three\tfour', 'one\ntwo\nthree four'],
    ['pay\u200dpal 1\ufe0f2', 'paypal 12'],
    ['🏴\u{e0068}\u{e0069}\u{e007f}', '🏴'],
    ['😀\u200d', '😀'],
    ['می\u200cخواهم', 'می\u200cخواهم'],
  ])('%j becomes %j', (typed, clean) => {
    expect(cleanText(typed)).toBe(clean);
  });

  test.each([
    ['07700 900123', mobileNumber, '+447700900123'],
    ['＋44 (0)7700\u2011900123', mobileNumber, '+447700900123'],
    [' Nia＠Example.com', emailAddress, 'nia@example.com'],
    ['１２３ 456', code, '123456'],
    ['08–99–99', ukPayeeFields.sortCode, '089999'],
    ['IBAN: be68 5390 0754 7034', internationalPayeeFields.account, 'BE68539007547034'],
    ['sy8\u00a01aa', businessSchema.entries.postcode, 'SY8 1AA'],
    ['sc 123456', businessSchema.entries.registryNumber, 'SC123456'],
    ['£1,500.80', typedPounds, 150_080],
    ['14/05/1987', typedBirthDate, '1987-05-14'],
  ])('a pasted "%s" is read as it looks', (typed, schema, read) => {
    fc.assert(
      fc.property(pasted(typed), paste => void expect(v.parse(schema, paste)).toBe(read)),
      { numRuns: 50 },
    );
  });

  test.each(['\u200b\u200f', '\u3164', '\u2800', '\ufe0f\u200d', '\u0301'])(
    'the business name %j is no name',
    name => {
      expect(() => v.parse(businessSchema.entries.name, name)).toThrow('Enter your business name');
    },
  );

  test('a password stays exactly as it was set', () => {
    const password = ' w\u0302yn\u200b  ＆ Finch ';
    expect(v.parse(newPassword, password)).toBe(password);
  });
});

test('text is cut at the last whole character that fits', () => {
  const segmenter = new Intl.Segmenter();
  const unit = fc.constantFrom(...Object.values(EMOJI), 'a', 'w\u0302', '𠮷', 'रा', '\n');
  fc.assert(
    fc.property(fc.string({ unit }), fc.nat(20), (text, max) => {
      const starts = [...segmenter.segment(text)].map(({ index }) => text.slice(0, index));
      expect(cutText(text, max)).toBe([...starts, text].findLast(start => lengthOf(start) <= max));
    }),
  );
});

test.each([
  ['Michał Wróbel', 'michal wrobel', 'MW'],
  ['Alder & Finch Homes', 'alder and finch homes', 'AF'],
  ['STRAẞE Ærø', 'strasse aero', 'SA'],
  ['İŞIK Yıldız', 'isik yildiz', 'IY'],
  ['O´Brien Pri\u00adtchard', 'obrien pritchard', 'OP'],
  ['ΟΔΟΣ', 'οδοσ', 'Ο'],
  ['𠮷田商店', '𠮷田商店', '𠮷'],
  ['रीमा शाह', 'रीमा शाह', 'रीशा'],
])('"%s" folds to "%s", with the initials %s', (name, folded, initials) => {
  expect([plainWords(name).join(' '), initialsOf(name)]).toEqual([folded, initials]);
});

/** How many characters went through the string methods and regular expressions: time, with no clock. */
function workOf(run) {
  let work = 0;
  const counted = (prototype, method, sizeOf) => {
    const original = prototype[method];
    prototype[method] = function (...args) {
      const result = original.apply(this, args);
      work += sizeOf(this, args, result);
      return result;
    };
    return () => (prototype[method] = original);
  };
  const restorers = [
    ...['normalize', 'replace', 'match', 'split'].map(method =>
      counted(String.prototype, method, text => text.length),
    ),
    counted(Array.prototype, 'join', (_list, _args, joined) => joined.length),
  ];
  try {
    run();
  } finally {
    for (const restore of restorers) restore();
  }
  return work;
}

const HUGE = ' '.repeat(100_000);

describe('time stays linear', () => {
  test('a huge amount is refused unread', () => {
    expect(parsePounds(`1${HUGE}1`)).toEqual({ problem: 'That is too long to be an amount' });
    expect(workOf(() => parsePounds(`1${HUGE}1`))).toBe(0);
  });

  test('only the start of a provider’s huge text is read', () => {
    expect(workOf(() => fitLine(`a${HUGE}b`, 140))).toBeLessThan(HUGE.length / 10);
  });

  test('a search twice as long, of a note twice as long, is twice the work', () => {
    const workAt = length => {
      const note = 'ﷺ'.repeat(length);
      const entry = { counterparty: 'A', reference: '', note, amountPence: 1 };
      expect(searchFor(note).matches(entry)).toBe(true);
      return workOf(() => searchFor(note).matches(entry));
    };
    expect(workAt(100) / workAt(50)).toBeLessThan(2.1);
  });
});

// These walk the contract, so a new field is covered as soon as it is declared.
describe('every text field of every call', () => {
  // A password must not change, and a file is checked value by value once it is parsed.
  const LONGER_THAN_ANY_FIELD = `a${HUGE.repeat(3)}b`;
  const KEPT_AS_SENT = [
    'password',
    'newPassword',
    'passwordToken',
    'file',
    'weights',
    'substitutions',
  ];
  const fields = CALL_NAMES.flatMap(name =>
    fieldsOf(contract[name].input)
      .filter(({ path, schema }) => schema.type === 'string' && !KEPT_AS_SENT.includes(path))
      .map(({ path, schema }) => [schema, `${name}.${path}`]),
  );
  const distinct = [...new Map(fields)].map(([schema, name]) => [name, schema]);

  test.each(distinct)('%s is cleaned or refused, and by its length first', (_name, schema) => {
    const read = text => v.safeParse(schema, text, { abortEarly: true, message: '' });
    const example = exampleOf(schema);
    fc.assert(
      fc.property(awkwardText(4), pasted(example), (awkward, paste) => {
        for (const { success, output } of [awkward, example + awkward].map(read)) {
          if (success) expect(isUnclean(output)).toBe(false);
        }
        if (read(paste).success) expect(read(paste).output).toBe(read(example).output);
      }),
      { numRuns: 50 },
    );
    expect(read(`a${HUGE}b`).success).toBe(false);
    expect(workOf(() => read(LONGER_THAN_ANY_FIELD))).toBe(0);
  });
});

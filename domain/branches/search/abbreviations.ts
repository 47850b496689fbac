const FIRST_WORDS = new Map(
  Object.entries({ gt: 'great', mkt: 'market', n: 'north', s: 'south', e: 'east', w: 'west' }),
);

const LAST_WORDS = new Map(
  Object.entries({
    beds: 'bedfordshire',
    berks: 'berkshire',
    bucks: 'buckinghamshire',
    cambs: 'cambridgeshire',
    glos: 'gloucestershire',
    hants: 'hampshire',
    herts: 'hertfordshire',
    iow: 'isle of wight',
    lancs: 'lancashire',
    leics: 'leicestershire',
    lincs: 'lincolnshire',
    middx: 'middlesex',
    northants: 'northamptonshire',
    notts: 'nottinghamshire',
    oxon: 'oxfordshire',
    salop: 'shropshire',
    staffs: 'staffordshire',
    warks: 'warwickshire',
    wilts: 'wiltshire',
    worcs: 'worcestershire',
    yorks: 'yorkshire',
  }),
);

/** "Gt Yarmouth", "St Ives, Cambs". A lone word is left, as it may be the start of any name. */
export function inFull(words: string[]): string[] {
  if (words.length < 2) return words;
  return words.flatMap((word, n) => {
    if (n === 0) return FIRST_WORDS.get(word) ?? word;
    return (n === words.length - 1 && LAST_WORDS.get(word)?.split(' ')) || word;
  });
}

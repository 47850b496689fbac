import { JOINING_WORDS } from '../../domain/branches/places/spelling';

/**
 * What Ordnance Survey doesn't give: everyday names, the Welsh for cities outside Wales, and the
 * metropolitan counties, each under its main city. The list is model-written.
 */
const NICKNAMES: Record<string, string[]> = {
  Bath: ['Caerfaddon'],
  Birkenhead: ['Penbedw'],
  Birmingham: ['Brum', 'Bham', 'West Midlands'],
  Bristol: ['Bryste'],
  Cambridge: ['Caergrawnt'],
  Chester: ['Caer'],
  Edinburgh: ['Caeredin'],
  Gloucester: ['Caerloyw'],
  Hereford: ['Henffordd'],
  'Kingston upon Hull': ['Hull'],
  Leeds: ['West Yorkshire'],
  Leominster: ['Llanllieni'],
  Liverpool: ['Lerpwl', 'Merseyside'],
  London: ['Llundain'],
  Ludlow: ['Llwydlo'],
  Manchester: ['Manceinion', 'Greater Manchester'],
  'Milton Keynes': ['MK'],
  'Newcastle upon Tyne': ['Newcastle', 'Tyne and Wear'],
  Oswestry: ['Croesoswallt'],
  Oxford: ['Rhydychen'],
  Portsmouth: ['Pompey'],
  Sheffield: ['South Yorkshire'],
  Shrewsbury: ['Amwythig'],
  Worcester: ['Caerwrangon'],
  York: ['Efrog'],
};

/** What else people call a well-known place: Hull, Tunbridge Wells, Stoke, Leamington. */
export function otherNamesOf(name: string, isLarge: boolean): string[] {
  const untitled = name.replace(/^(Royal|City of) /, '');
  const words = untitled.split(/[ -]/);
  const ends = words.findIndex((word, n) => n > 0 && (JOINING_WORDS.has(word) || word === 'Spa'));
  const short = isLarge && ends > 0 ? words.slice(0, ends).join(' ') : untitled;
  return NICKNAMES[name] ?? [untitled, short];
}

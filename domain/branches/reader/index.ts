import sortBy from 'lodash-es/sortBy';
import * as v from 'valibot';
import { cleanLine } from '../../text/clean';
import { directoryFile } from '../calls';
import type { Branch } from '../model';
import { readAddress } from './address';
import { readAvailability } from './availability';
import { type Brand, learnBrand } from './brand';
import { readFeatures, readPhone } from './facilities';
import {
  checkCount,
  checkEntry,
  checkFitsPhone,
  checkNotes,
  checkShape,
  checkWords,
  notADirectory,
  refuse,
  runningSizeCheck,
} from './limits';
import { textAt, valuesAt } from './loose';
import { nameFromAddress, readName, withDistinctNames } from './naming';

export interface Skipped {
  id: string;
  reason: string;
}

/** `id` is the file's `identification`, unless two branches there share one. */
export type FiledBranch = Branch & { identification: string; sequence: number };

function parse(file: string): unknown {
  const { issues } = v.safeParse(directoryFile, file);
  if (issues) throw refuse(issues[0].message);
  // `trim` also drops a byte-order mark.
  const text = file.trim();
  if (!text) throw refuse('That file is empty.');
  checkShape(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    // The parser's message quotes a piece of the file.
    const cause = cleanLine(String(error));
    throw notADirectory(`it is not JSON, or is cut short. ${cause}`);
  }
}

/** The branches of each brand, whether or not the file has the standard's outer wrapping. */
function brandsIn(json: unknown) {
  const bounded = (values: unknown[]) => {
    checkCount(values.length);
    return values;
  };
  const data = bounded([...bounded(valuesAt(json)), ...valuesAt(json, 'data')]);
  const bare = data.filter(each => valuesAt(each, 'PostalAddress').length > 0);
  return [...data, ...bounded(valuesAt(data, 'Brand')), { Branch: bare }]
    .map(brand => ({ name: textAt(brand, 'BrandName'), entries: valuesAt(brand, 'Branch') }))
    .filter(({ entries }) => entries.length > 0);
}

function readEntry(entry: unknown, brand: Brand): FiledBranch | Skipped {
  const identification = textAt(entry, 'Identification');
  if (/^mobile/i.test(textAt(entry, 'Type'))) {
    return { id: identification, reason: 'A mobile branch’s stop' };
  }
  const written = readName(entry, brand);
  const address = readAddress(entry, brand, written);
  const name = written || nameFromAddress(address);
  if (!name) return { id: identification, reason: 'No name and no address' };
  const branch = {
    id: identification || (address.postcode ?? name),
    identification,
    sequence: Number(textAt(entry, 'SequenceNumber')) || 0,
    name,
    ...address,
    phone: readPhone(entry),
    ...readAvailability(entry),
    features: readFeatures(entry),
  };
  checkNotes(branch);
  return branch;
}

/**
 * Gives distinct ids to branches that share one. Closures refer to these ids, so they must not
 * depend on the order of the file.
 */
function withOwnIds(branches: FiledBranch[]): (FiledBranch | Skipped)[] {
  const siteOf = ({ id, postcode, address, name }: Branch) => [id, postcode, address, name].join();
  const sites = new Set<string>();
  const taken = new Set<string>();
  const ids = new Map<Branch, string>();
  for (const branch of sortBy(branches, 'sequence', siteOf)) {
    if (sites.has(siteOf(branch))) continue;
    const longer = `${branch.id}/${branch.sequence}/${branch.postcode ?? ''}`;
    const id = [branch.id, longer].find(each => !taken.has(each)) ?? `${longer}/${taken.size}`;
    sites.add(siteOf(branch));
    taken.add(id);
    ids.set(branch, id);
  }
  return branches.map(branch => {
    const id = ids.get(branch);
    return id ? { ...branch, id } : { id: branch.identification, reason: 'Listed twice' };
  });
}

const isSkipped = (read: FiledBranch | Skipped) => 'reason' in read;
const isBranch = (read: FiledBranch | Skipped) => 'name' in read;

/** Reads an Open Banking Branch Locator (v2) file, or refuses it with the cause. */
export function readDirectory(file: string): { branches: FiledBranch[]; skipped: Skipped[] } {
  const brands = brandsIn(parse(file));
  const unread = brands.flatMap(({ entries }) => entries);
  checkCount(unread.length);
  unread.forEach(checkEntry);
  checkWords(unread);
  const withinSize = runningSizeCheck();
  const entries = brands.flatMap(({ name, entries }) => {
    const brand = learnBrand(name, entries);
    return entries.map(entry => withinSize(readEntry(entry, brand)));
  });
  if (entries.length === 0) {
    throw notADirectory('it lists nothing under Brand and Branch.');
  }

  const identified = withOwnIds(entries.filter(isBranch));
  const skipped = [...entries, ...identified].filter(isSkipped);
  if (identified.length === 0) {
    const reasons = new Set(skipped.map(({ reason }) => reason.toLowerCase()));
    throw refuse(`That file has no usable branch (${[...reasons].join('; ')}).`);
  }
  const branches = withDistinctNames(identified.filter(isBranch));
  checkFitsPhone(branches.map(({ identification, sequence, ...kept }) => kept));
  return { branches, skipped };
}

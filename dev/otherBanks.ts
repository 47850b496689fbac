// The firms are fictional, and the numbers are test cases from Vocalink's modulus specification.
import type { NameVerdict } from '../domain/payments/model';
import { checkAgainst } from '../domain/payments/nameCheck';
import type { NamedAccount, NameQuestion } from '../functions/src/core/paymentNetwork';

/** Business accounts whose names the pretend network can check. */
export const OTHER_BANKS = {
  timber: { name: 'Fenland Timber Ltd', sortCode: '089999', accountNumber: '66374958' },
  lettings: { name: 'Quayside Lettings', sortCode: '107999', accountNumber: '88837491' },
  fixings: { name: 'Brasswick Fixings Ltd', sortCode: '202959', accountNumber: '63748472' },
};

/** Accounts that give the name check's other outcomes. Any that is not listed is "unavailable". */
export const UNUSUAL_ACCOUNTS = {
  personal: { name: 'Dan Stock', sortCode: '871427', accountNumber: '46238510' },
  switched: { name: 'Teme Valley Tools', sortCode: '872427', accountNumber: '46238510' },
  closed: { name: 'Corve Signs', sortCode: '871427', accountNumber: '09123496' },
};

/** The sample customers' own accounts elsewhere, to which a closing balance can go. */
export const OWN_ACCOUNTS = {
  nia: { name: 'Harbour Joinery Ltd', sortCode: '820000', accountNumber: '73688637' },
  tom: { name: 'Lantern Design Ltd', sortCode: '827999', accountNumber: '73988638' },
  priya: { name: 'Nair Garden Care', sortCode: '827101', accountNumber: '28748352' },
  owen: { name: 'Owen Rees', sortCode: '134020', accountNumber: '63849203' },
};

/** The IBAN is the registry's example for France. */
export const PAYEE_ABROAD = {
  name: 'Atelier Marchand',
  country: 'FR',
  currency: 'EUR',
  account: 'FR14 2004 1010 0505 0001 3M02 606',
  bic: 'PSSTFRPP',
};

export function checkAtOtherBank(asked: NameQuestion): NameVerdict {
  const isAsked = ({ sortCode, accountNumber }: NamedAccount) =>
    sortCode === asked.sortCode && accountNumber === asked.accountNumber;
  const { personal, switched, closed } = UNUSUAL_ACCOUNTS;
  if (isAsked(switched)) return { nameCheck: 'switched' };
  if (isAsked(closed)) return { nameCheck: 'no_account' };
  const known = [...Object.values({ ...OTHER_BANKS, ...OWN_ACCOUNTS }), personal].find(isAsked);
  if (!known) return { nameCheck: 'unavailable' };
  const accountType = known === personal ? 'personal' : 'business';
  return checkAgainst({ names: [known.name], accountType }, asked);
}

/** A specimen photo has no code line of its own, so this makes one from its deposit's id. */
export const sampleCodeLine = (chequeId: string): string =>
  String(BigInt(`0x${chequeId}`)).slice(-20);

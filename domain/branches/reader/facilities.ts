import { findPhoneNumbersInText } from 'libphonenumber-js';
import { type Feature, FEATURES } from '../model';
import { keyOf } from '../places/spelling';
import { textAt, textsAt, valuesAt } from './loose';

/** The standard's codes, and the names that banks give to their own. */
const SIGNS: Record<Feature, RegExp> = {
  counter: /counterservice|^(assistedservice|business|premier)?counter$/,
  businessCounter: /businesscounter/,
  cashMachine: /^(internal|external|talking|audio)?atm|cashmachine|cashpoint/,
  depositMachine: /quickdeposit|deposit(terminal|machine|point)|lodgement|payingin/,
  nightSafe: /nightsafe/,
  travelMoney: /bureaudechange|currency|travelmoney/,
  meetingRooms: /meetingroom/,
  wifi: /wifi/,
  parking: /parking/,
  stepFree: /levelaccess|wheelchairaccess|externalramp|stepfree/,
  hearingLoop: /(induction|hearing)loop/,
  automaticDoors: /automaticdoor/,
  lowCounter: /low(er)?(level)?counter/,
  talkingCashMachine: /(audio|talking)(cashmachine|atm)|atmaudio/,
};

export function readFeatures(entry: unknown): Feature[] {
  const codes = ['ServiceAndFacility', 'Accessibility']
    .flatMap(list => [...textsAt(entry, list), ...textsAt(entry, `Other${list}`, 'Name')])
    .filter(code => !/^(No|NO|no)[tn]?([ -]|[A-Z][a-z])/.test(code))
    .map(keyOf);
  return FEATURES.filter(feature => codes.some(code => SIGNS[feature].test(code)));
}

export function readPhone(entry: unknown): string | null {
  const contacts = valuesAt(entry, 'ContactInfo');
  const kindOf = (contact: unknown) =>
    textAt(contact, 'ContactType') || textAt(contact, 'ContactDescription') || 'Phone';
  const [number] = [/^(tele)?phone/i, /^alternate ?phone/i]
    .flatMap(kind => contacts.filter(contact => kind.test(kindOf(contact))))
    .flatMap(contact => findPhoneNumbersInText(textAt(contact, 'ContactContent'), 'GB'));
  return number?.number.formatNational() ?? null;
}

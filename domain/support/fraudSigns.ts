// Turns of phrase that suggest fraud or a lost phone. The search alone misses them: it ignores small
// words such as "not me", and one alarming clause is outweighed in a long message.
import { plainWords } from '../text/words';

const SOMEONE = '(someone|somebody|some one|a stranger)s?';
const PHONE = '(i?phone|mobile|handset|device|sim)s?(?! (number|bill|signal))';
const DID_NOT = '(didnt|did not|never|havent|have not)';
const I_DID_NOT = `(i|ive|we) ${DID_NOT} (make|made|send|sent|pay|paid|add|added|do|set up)`;
const SECRET = '(password|passcode|(?<!(sort|swift|post) )codes?|pin|login|log in details)';
const ENTRY = '(payment|transaction|transfer|debit|withdrawal|payee|activity|login|sign in)s?';

/** Up to `most` other words. */
const gap = (most: number) => `( \\w+){0,${most}}`;

/** Any one is enough. Each is matched against whole plain words. */
const SIGNS = {
  crime: [
    '\\w*fraud\\w*|scam\\w*|stole\\w*|steal\\w*|hack(ed|ers?|ing)|phish\\w*|thie[fv]\\w*|theft',
    'mugged|robbed|nicked|pinched|snatched|pickpocket\\w*|burgl\\w+|criminals?|crooks?|police',
    'conned|a con|con ?man|tricked|duped|swindled|cloned|compromised|spoof\\w*|impersonat\\w+|victim',
    'un(authori|recogni)[sz]ed|fake|bogus|dodgy|fishy|suspicious|sim swap\\w*',
  ],
  lostPhone: [
    `(lost|mislaid|misplaced|took|they (got|have)|(cant|cannot) find|left (my|the))${gap(2)} ${PHONE}`,
    `${PHONE}${gap(3)} (lost|missing|taken|gone|disappeared)`,
    `${SOMEONE}( else)? (has|got|has got) my (${PHONE}|${SECRET})`,
  ],
  notTheirPayment: [
    `(wasnt|werent|isnt|arent|not)( made| sent| done)?( by)? (me|mine|my ${ENTRY})`,
    `${DID_NOT} (authori[sz]e|approve)d?|without my (permission|consent|knowledge|knowing)`,
    `${I_DID_NOT} (this|that|these|those|them|it(?! (to|in)\\b))`,
    `(money|${ENTRY})${gap(6)} ${I_DID_NOT}`,
    '(dont|do not|didnt|cant) (recogni[sz]e|remember (making|paying|sending))',
    '(account|device|name|person|payee)( that| who)? i (dont|do not) (know|own)',
    'never heard of|know nothing about|(no idea|dont know|do not know) who (that|this|they|it|s?he)',
    `(strange|unknown|unfamiliar|weird|odd|random|unusual|mystery)${gap(1)} ${ENTRY}`,
    `(money|funds)s?${gap(3)} (missing|disappeared|vanished|gone from)|(all|has) my moneys?( has)? gone`,
    `accounts?${gap(2)} (emptied|drained|cleared out)|(emptied|drained|cleared out) my account`,
  ],
  intruder: [
    `${SOMEONE}${gap(3)} (took|taken|taking|accessed|accessing|(using|used|knows|changed) my)`,
    `${SOMEONE}${gap(2)} (got|logged|logging|signed|signing|(tried|trying) to \\w+) in(to)?`,
    '(got|broken?) into (my|the) (account|app)',
    `(code|reset)s?${gap(3)} ${DID_NOT} (ask|request)\\w*`,
    `changed${gap(2)} i ${DID_NOT}`,
    '(stop|block|freeze) (all|everything)|(freeze|block|lock) (my|the) account',
  ],
  trick: [
    `(gave|given|told|shared|read out)${gap(3)} (${SECRET}|details to ${SOMEONE})`,
    `(text|email|call|caller|rang|phoned)${gap(4)} ask(ed|ing)${gap(5)} ${SECRET}`,
    `(clicked|tapped)${gap(2)} link${gap(3)} text|safe account|(wasnt|not|it|that|this) really (from )?you`,
    '(pretending|pretended|claiming|claimed) to be|to (what|who|someone) i thought was',
    `(said|says|saying) (s?he|they)(s|re| was| were| is| are)${gap(2)} (you|bank|coppice|hmrc)`,
  ],
};

const ANY_SIGN = new RegExp(`\\b(${Object.values(SIGNS).flat().join('|')})\\b`);

export const hasFraudSign = (text: string): boolean => ANY_SIGN.test(plainWords(text).join(' '));

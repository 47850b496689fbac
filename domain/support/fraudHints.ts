// Someone who has been robbed often tells what happened without naming it, so no turn of phrase in
// fraudSigns.ts fits. Such a story has two parts that are each harmless alone, such as a stranger and
// a password. They are looked for anywhere in the message, in either order.
import { plainWords } from '../text/words';
import { hasFraudSign } from './fraudSigns';

const anyOf = (...phrases: string[]) => new RegExp(`\\b(${phrases.join('|')})\\b`);

const STRANGER = anyOf(
  '(someone|somebody|stranger|caller)s?|a (man|woman|guy|bloke|lady|person)',
  '(my|our|an) ex|(old|former) (partner|employee|bookkeeper|accountant|assistant)',
);

const ANYONE_ELSE = anyOf(STRANGER.source, 's?hes?|they|theyd|theyre|theyve|him|her');

const APPROACH = anyOf(
  '(?<!\\b(i|ive|we) )(rang|phoned|called me|texted|emailed|messaged)|caller|whatsapp',
  '(a|an|that|this) (call|text|e ?mail|message|link|pop ?up|website|advert)|(text|call) me ask\\w+',
);

const CREDENTIALS = anyOf(
  'pass(word|code)s?|(?<!(sort|swift|post) )codes?|pin|logins?|digits|my (\\w+ )?details',
);

const DISCLOSURE = anyOf(
  'gave|given|told|typed?|entered|filled|read|shared|handed|replied|confirm',
  'knows?|saw|seen|watched|has|got hold|using',
);

const MONEY = anyOf(
  'money|pounds|grand|thousand|funds|savings|balance|deposit|invoice|invested',
  '(payment|transfer|transaction|debit)s?|pay|paying|paid',
);

const ACCESS = anyOf(
  '(signed|logged|signing|logging) (in|into|out)|(been|get|got|is) (in|into|onto) (my|the|our)',
  'devices|new payee|changed|reset',
);

const NOT_THEIR_DOING = anyOf(
  '(i|ive|we) (havent|have not|didnt|did not|never) (ask|agree|been|paid any|chang|set|tr[yi]|touch)\\w*',
  'im not trying|i did nothing|i (dont|do not|cant) (remember|recall) \\w+ing|i only (have|own|use)',
  'nothing to do with (me|us)|none of (these|them|those)|without (me|my|asking|telling)',
  '(while|when) i was (asleep|away|abroad|on holiday|in hospital)|overnight|(him|her)self',
  '(no idea|dont know) (what|who)|who (is|are)(?! (the|my|your?)\\b)',
);

const VANISHING = anyOf(
  '(vanish|disappear)\\w*|(has|have|all) gone(?! (through|up|in|out|to))|lower than|down by',
  '(doesnt|dont|never) exist\\w*|(isnt|wasnt|not) (real|genuine)|blocked (me|my number)',
  '(stopped|not|wont) (reply|answer)\\w*|nobody answers|never turned up|(werent|arent|not) theirs',
);

const PRESSURE = anyOf(
  '(told|telling|asked|asking|wants?|got) me to|(had|made) me|talked me (through|into)',
  'pressur\\w+|threat\\w+|arrest\\w*',
);

const BELONGINGS = anyOf('(i?phone|mobile|handset|(hand)?bag|wallet|laptop|sim|e ?mail|inbox)s?');

const TAKING = anyOf(
  '(was|were|been|got) (taken|moved|swapped|ported)|took|grabbed|broken? into|intercepted',
);

const STORIES = [
  [ANYONE_ELSE, CREDENTIALS, DISCLOSURE],
  [APPROACH, DISCLOSURE],
  [APPROACH, STRANGER],
  [APPROACH, ACCESS],
  [STRANGER, ACCESS],
  [ANYONE_ELSE, PRESSURE],
  [NOT_THEIR_DOING, MONEY],
  [NOT_THEIR_DOING, ACCESS],
  [NOT_THEIR_DOING, CREDENTIALS],
  [MONEY, VANISHING],
  [BELONGINGS, TAKING],
  [anyOf('any ?desk|team ?viewer|remote (access|control)|screen ?shar\\w+|shar\\w+ my screen')],
];

/** By a plain sign or a hint. It errs towards yes, since all that follows is an offer to stop payments. */
export function suggestsFraud(message: string): boolean {
  const words = plainWords(message.replaceAll('£', ' pounds ')).join(' ');
  return hasFraudSign(message) || STORIES.some(parts => parts.every(part => part.test(words)));
}

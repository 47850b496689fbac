const CLAUSE_END = /[.;](?: |$)|,? (?:but|however|although|please) /i;
const SAYS_CLOSED = /\bclos(ed|ure)\b/i;
const ONLY_IN_PART =
  /lunch|counter|machine|\batm|\blift|car park|entrance|\bearly|morning|afternoon|\d ?[ap]m|\d[:.]\d\d\b(?!\.)|[a-z]days\b|weekends/i;

const CLOSED_NOW =
  /(^|: |\b(branch|bank|we) )((is|are|has) )?((temporarily|currently|permanently|now) closed|closed (temporarily|permanently|until further notice))/i;
const SAYS_WHEN = / \d|\b(from|on|at|every)\b|day\b/i;

/** Whether a note says that the whole branch is shut all day: on its dates or, with none, now. */
export function saysClosed(note: string, isDated: boolean): boolean {
  const clauses = note.split(CLAUSE_END).filter(clause => SAYS_CLOSED.test(clause));
  const whole = clauses.filter(clause => !ONLY_IN_PART.test(clause));
  return isDated
    ? whole.length > 0
    : whole.some(clause => CLOSED_NOW.test(clause) && !SAYS_WHEN.test(clause));
}

// Apart from the other fields because date-fns's parser is large, and the server has no use for it.
import { formatISO } from 'date-fns/formatISO';
import { parse } from 'date-fns/parse';
import * as v from 'valibot';
import { isoDate, requiredText } from '../core/fields';
import { plainWords } from '../text/words';

const DATE_FORMS = ['d M yyyy', 'ddMMyyyy', 'do MMMM yyyy', 'yyyy M d'];

/** For forms: a date of birth as typed, day first, to an ISO date. */
export const typedBirthDate = v.pipe(
  requiredText(40, 'Enter your date of birth'),
  v.transform(typed => {
    const words = plainWords(typed).join(' ').replace('sept ', 'sep ');
    const date = DATE_FORMS.map(form => parse(words, form, 0)).find(
      read => read.getFullYear() >= 1900,
    );
    return date ? formatISO(date, { representation: 'date' }) : '';
  }),
  v.nonEmpty('Enter a real date with the day first and the year in full, like 14/05/1987'),
  isoDate,
);

import * as v from 'valibot';
import { typedBirthDate } from '../applications/birthDate';
import { businessSchema, personSchema } from '../applications/fields';
import { emailAddress, mobileNumber } from '../people/fields';
import { formatMobile } from '../people/phoneNumbers';
import { formatDate } from '../time/format';
import type { RequestedDetail } from './details';

/** What each detail is called, and how its new value is read from the form. */
export const REQUESTED_DETAILS = {
  fullName: { name: 'name', field: personSchema.entries.fullName },
  dob: { name: 'date of birth', field: v.pipe(typedBirthDate, v.transform(formatDate)) },
  businessName: { name: 'business name', field: businessSchema.entries.name },
  email: { name: 'e-mail address', field: emailAddress },
  mobile: { name: 'mobile number', field: v.pipe(mobileNumber, v.transform(formatMobile)) },
} satisfies Record<RequestedDetail, object>;

export const changeRequest = (detail: RequestedDetail, value: string): string =>
  `Please change my ${REQUESTED_DETAILS[detail].name} to ${value}`;

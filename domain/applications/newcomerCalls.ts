import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { isoDate, nothing } from '../core/fields';
import { emailAddress, mobileNumber, newPassword, RESIDENCES } from '../people/fields';
import { code, codeSentSchema, deviceName, sessionGrantSchema } from '../signIn/calls';
import { personSchema } from './fields';

const mobileProof = { mobile: mobileNumber, code, deviceName };

/**
 * The calls by which an applicant with no password starts a session, returns to it, and sets a
 * password.
 */
export const newcomerCalls = defineCalls({
  requestMobileCode: {
    access: 'visitor',
    limit: 'codes',
    input: v.strictObject({ mobile: mobileNumber }),
    output: codeSentSchema,
  },
  confirmMobile: {
    access: 'visitor',
    input: v.strictObject({
      ...mobileProof,
      ...personSchema.entries,
      residenceCountry: v.picklist(RESIDENCES),
    }),
    output: sessionGrantSchema,
  },
  returnToApplication: {
    access: 'visitor',
    input: v.strictObject({ ...mobileProof, email: emailAddress, dob: isoDate }),
    output: sessionGrantSchema,
  },
  createSignIn: {
    access: 'customer',
    input: v.strictObject({ email: emailAddress, password: newPassword }),
    output: nothing,
  },
});

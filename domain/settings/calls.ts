import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { id, instant, isoDate, nothing, pence, reason } from '../core/fields';
import { BUSINESS_TYPES, mobileNumber, newPassword } from '../people/fields';
import { code, passwordToken, rsaBytes } from '../signIn/calls';

export const profileSchema = v.object({
  fullName: v.string(),
  dob: isoDate,
  email: v.string(),
  hasPassword: v.boolean(),
  mobile: v.string(),
  business: v.nullable(
    v.object({
      name: v.string(),
      type: v.picklist(BUSINESS_TYPES),
      registryNumber: v.nullable(v.string()),
      industry: v.string(),
      address: v.string(),
      turnoverPence: pence,
    }),
  ),
});

export const deviceSchema = v.object({
  sessionId: id,
  name: v.string(),
  isThisDevice: v.boolean(),
  biometricsOn: v.boolean(),
  signedInAt: instant,
  lastUsedAt: instant,
});

export type SignedInDevice = v.InferOutput<typeof deviceSchema>;

export const settingsCalls = defineCalls({
  getProfile: { access: 'customer', watches: ['profile'], input: nothing, output: profileSchema },
  listDevices: {
    access: 'customer',
    watches: ['profile'],
    input: nothing,
    output: v.object({ devices: v.array(deviceSchema) }),
  },
  removeDevice: { access: 'customer', input: v.strictObject({ sessionId: id }), output: nothing },
  changePassword: {
    access: 'customer',
    limit: 'passwordChanges',
    input: v.strictObject({ passwordToken, newPassword }),
    output: nothing,
  },
  /** The code can be left out straight after signing in, or creating a sign-in. */
  turnOnBiometrics: {
    access: 'customer',
    input: v.strictObject({ code: v.optional(code), publicKey: rsaBytes }),
    output: nothing,
  },
  /** The lock screen is where a phone finds that its key is gone. */
  turnOffBiometrics: { access: 'locked', input: nothing, output: nothing },
  changeMobile: {
    access: 'agent',
    role: 'accounts',
    approval: 'always',
    input: v.strictObject({ userId: id, mobile: mobileNumber, reason }),
    output: nothing,
  },
});

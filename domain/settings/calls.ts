import * as v from 'valibot';
import { defineCalls } from '../contract/define';
import { nothing } from '../contract/fields';
import { code, codeSentSchema, rsaBytes } from '../signIn/calls';

export const settingsCalls = defineCalls({
  requestBiometricsCode: { access: 'customer', input: nothing, output: codeSentSchema },
  turnOnBiometrics: {
    access: 'customer',
    input: v.strictObject({ code, publicKey: rsaBytes }),
    output: nothing,
  },
  /** The lock screen is where a phone finds that its key is gone. */
  turnOffBiometrics: { access: 'locked', input: nothing, output: nothing },
});

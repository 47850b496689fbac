import * as v from 'valibot';
import { changeCountsSchema } from '../core/changes';
import { defineCalls } from '../core/define';
import { count, id, nothing, requiredText, typedCode } from '../core/fields';
import { CODE_LENGTH, IDLE_LOCK } from './policy';
import { PROOF_PURPOSES, type ProofPurpose } from './wording';

const WRONG_SHAPE = `Enter the ${CODE_LENGTH} digits from our text`;

export const code = v.pipe(
  typedCode(WRONG_SHAPE),
  v.digits(WRONG_SHAPE),
  v.length(CODE_LENGTH, WRONG_SHAPE),
);

/** A biometric key's public half, or a signature that it made. */
export const rsaBytes = v.pipe(v.string(), v.maxLength(1024), v.base64());

/** A texted code, or the server's challenge signed after a biometric prompt. */
export const proofSchema = v.variant('by', [
  v.strictObject({ by: v.literal('code'), code }),
  v.strictObject({ by: v.literal('biometrics'), signature: rsaBytes }),
]);

export type Proof = v.InferOutput<typeof proofSchema>;

/** Times are lengths, not moments, so the phone's clock needn't agree with the server's. */
export const codeSentSchema = v.object({
  mobileEnding: v.string(),
  expiresInMs: count,
  resendInMs: count,
  triesLeft: count,
});

export type CodeSent = v.InferOutput<typeof codeSentSchema>;

/** The ID token from a sign-in with the password just now. The password goes only to Firebase Auth. */
export const passwordToken = v.pipe(v.string(), v.maxLength(4096));

export const deviceName = requiredText(60, 'Name the device');

/** `changes` lets the listener tell what has changed since, with no refetch to be sure. */
export const sessionGrantSchema = v.object({
  token: v.string(),
  userId: id,
  sessionId: id,
  /** Ends this session once its token has gone, and can do nothing else. */
  signOutKey: v.optional(id),
  changes: changeCountsSchema,
});

export type SessionGrant = v.InferOutput<typeof sessionGrantSchema>;

const challengeSchema = v.object({ challenge: v.string() });

const forPurpose = v.strictObject({
  purpose: v.picklist(Object.keys(PROOF_PURPOSES) as ProofPurpose[]),
  /** Binds the proof to one thing, as a payment's is bound to its payee. */
  subject: v.optional(id),
});

export const signInCalls = defineCalls({
  requestSignInCode: { access: 'password', limit: 'codes', input: nothing, output: codeSentSchema },
  answerSignInCode: {
    access: 'password',
    input: v.strictObject({ code, deviceName }),
    output: sessionGrantSchema,
  },
  /** Gives the address to check the password against, or null for an applicant, who has no password. */
  beginUnlock: {
    access: 'locked',
    input: nothing,
    output: v.object({ email: v.nullable(v.string()) }),
  },
  requestUnlockCode: {
    access: 'locked',
    limit: 'codes',
    input: v.strictObject({ passwordToken: v.optional(passwordToken) }),
    output: codeSentSchema,
  },
  requestUnlockChallenge: { access: 'locked', input: nothing, output: challengeSchema },
  unlock: { access: 'locked', input: v.strictObject({ proof: proofSchema }), output: nothing },
  requestProofCode: {
    access: 'customer',
    limit: 'codes',
    input: v.strictObject({ ...forPurpose.entries, passwordToken: v.optional(passwordToken) }),
    output: codeSentSchema,
  },
  requestProofChallenge: { access: 'customer', input: forPurpose, output: challengeSchema },
  signOut: { access: 'locked', input: nothing, output: nothing },
  /** Finishes a sign-out that was made offline. */
  endAbandonedSession: {
    access: 'visitor',
    input: v.strictObject({ sessionId: id, signOutKey: v.optional(id) }),
    output: nothing,
  },
  keepAlive: {
    access: 'customer',
    input: v.strictObject({ idleMs: v.pipe(count, v.maxValue(IDLE_LOCK)) }),
    output: nothing,
  },
});

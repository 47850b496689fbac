import * as v from 'valibot';

const REFUSAL_CODES = [
  // Who is calling
  'signed_out',
  'session_ended',
  'session_locked',
  'not_allowed',
  'needs_approval',
  'wrong_password',
  'wrong_code',
  'code_expired',
  'locked_out',
  // What they asked for
  'invalid_input',
  'not_found',
  'against_rules',
  'conflict',
  'expired',
  'over_limit',
  'insufficient_funds',
  'account_inactive',
  'payments_stopped',
  // Worth trying again
  'rate_limited',
  'busy',
  'provider_failed',
  // The bank has not connected a provider or published some data
  'not_set_up',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** How a refusal travels: as the `details` of a callable's error. */
export const refusalSchema = v.object({
  code: v.picklist(REFUSAL_CODES),
  message: v.string(),
  figures: v.record(v.string(), v.number()),
  field: v.nullish(v.string()),
});

/** The bank's "no", with wording fit for the customer and the figures behind it. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly figures: Record<string, number>;
  /** The input that is wrong, so that a form can show the message beside it. */
  readonly field: string | null;

  constructor(
    code: RefusalCode,
    message: string,
    figures: Record<string, number> = {},
    field: string | null = null,
  ) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.figures = figures;
    this.field = field;
  }
}

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));

/** Also the answer for something that is another customer's, so that ids reveal nothing. */
export const notFound = (what: string): Refusal =>
  new Refusal('not_found', `We can't find that ${what}.`);

export const wrongField = (field: string, message: string): Refusal =>
  new Refusal('invalid_input', message, {}, field);

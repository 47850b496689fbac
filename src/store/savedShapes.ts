// What each slice looks like in storage. These check types only, never a form's rules, because a
// draft may be half typed.
import mapValues from 'lodash-es/mapValues';
import * as v from 'valibot';
import { type Answers, NO_ANSWERS } from '../../domain/applications/answers';
import { productSchema } from '../../domain/applications/model';
import { problemSchema, topicSchema } from '../../domain/cases/model';
import { changeCountsSchema } from '../../domain/core/changes';
import { instructionOutcomeSchema } from '../../domain/instructions/outcome';
import { BUSINESS_TYPES, RESIDENCES } from '../../domain/people/fields';
import { preferencesSchema } from '../../domain/people/preferences';
import { subjectSchema } from '../../domain/support/messages';
import { termsVersionsSchema } from '../../domain/terms/model';
import { reducer, type RootState } from '.';
import { TEXT_SCALES, type TextSize } from './displaySlice';
import { INSTRUCTION_KINDS } from './instructionSlice';

type Shape<Value> = v.GenericSchema<unknown, Value>;

/** A shape for every field, so that the type check fails when one is added and not listed. */
type Shapes<Value> = { [Field in keyof Required<Value>]: Shape<Value[Field]> };

const words = v.fallback(v.string(), '');

const orNull = <Value>(shape: Shape<Value>) => v.fallback(v.nullable(shape), null);

/** A list that loses only its misshapen items. */
export const listOf = <Item>(shape: Shape<Item>): Shape<Item[]> =>
  v.pipe(
    v.fallback(v.array(orNull(shape)), []),
    v.transform(items => items.filter(item => item !== null)),
  );

const savedFields = v.fallback(v.record(v.string(), v.unknown()), {});

/** Each field that is missing or misshapen takes its value from `initial`, and the rest are kept. */
function fieldByField<Value extends object>(
  shapes: Shapes<Value>,
  initial: Value,
  saved: unknown,
): Value {
  const fields = v.parse(savedFields, saved);
  const sound = Object.entries<Shape<unknown>>(shapes).flatMap(([name, shape]) => {
    const { success, output } = v.safeParse(shape, fields[name]);
    return success && name in fields ? [[name, output] as const] : [];
  });
  return { ...initial, ...Object.fromEntries(sound) };
}

const upload = v.object({ fileName: v.string(), key: orNull(v.string()) });

const ANSWERS: Shapes<Answers> = {
  type: v.picklist(BUSINESS_TYPES),
  isSole: v.boolean(),
  turnover: words,
  residenceCountry: v.picklist(RESIDENCES),
  fullName: words,
  dob: words,
  email: words,
  mobile: words,
  name: words,
  registryNumber: words,
  street: words,
  town: words,
  postcode: words,
  industry: v.string(),
  idDoc: upload,
  selfie: upload,
  internalSwitch: v.boolean(),
  creditConsent: v.boolean(),
  principalPence: words,
  termMonths: v.number(),
  aprBps: v.number(),
  terms: termsVersionsSchema,
};

const chequePhoto = v.object({ fileName: v.string(), key: v.optional(v.string()) });

const messageDraft = v.object({
  body: words,
  about: orNull(v.object({ ...subjectSchema.entries, title: words, subtitle: words })),
  attachment: orNull(
    v.variant('kind', [
      v.object({ kind: v.literal('photo'), fileName: v.string() }),
      v.object({
        kind: v.literal('pdf'),
        fileName: v.string(),
        name: v.string(),
        sizeBytes: v.number(),
      }),
    ]),
  ),
});

const SLICES: { [Slice in keyof RootState]: Shapes<RootState[Slice]> } = {
  application: {
    drafts: listOf(
      v.object({
        id: v.string(),
        product: productSchema,
        ownerId: v.nullable(v.string()),
        isEstablished: v.optional(v.boolean()),
        step: v.fallback(v.number(), 0),
        returnTo: v.optional(v.number()),
        answers: v.pipe(
          savedFields,
          v.transform((answers): Answers => fieldByField(ANSWERS, NO_ANSWERS, answers)),
        ),
      }),
    ),
    replies: v.record(
      v.string(),
      v.fallback(v.partial(v.object({ text: words, photo: orNull(upload) })), {}),
    ),
  },
  biometrics: { label: v.string(), hasLostKey: v.boolean(), isOnOffer: v.boolean() },
  branch: { myBranchId: v.string() },
  cheque: {
    amount: words,
    payerName: words,
    front: chequePhoto,
    back: chequePhoto,
  },
  clock: { offsetMs: v.number() },
  display: {
    textSize: v.picklist(Object.keys(TEXT_SCALES) as TextSize[]),
    reduceMotion: v.boolean(),
  },
  instruction: {
    sent: listOf(
      v.object({
        kind: v.picklist(INSTRUCTION_KINDS),
        key: v.string(),
        userId: v.string(),
        id: v.nullable(v.string()),
        // One that was being sent when the app stopped is now in doubt.
        status: v.fallback(
          v.picklist([...instructionOutcomeSchema.entries.status.options, 'checking']),
          'checking',
        ),
        summary: orNull(v.string()),
        reason: orNull(v.string()),
      }),
    ),
  },
  notice: { hasAskedPermission: v.boolean(), remindsAt: v.record(v.string(), v.number()) },
  preferences: preferencesSchema.entries,
  session: {
    current: v.object({
      userId: v.string(),
      sessionId: v.string(),
      signOutKey: v.optional(v.string()),
      locked: v.fallback(v.boolean(), true),
      activeAt: v.fallback(v.number(), 0),
      reportedAt: v.fallback(v.number(), 0),
      answeredAt: v.fallback(v.number(), 0),
      changes: v.fallback(changeCountsSchema, {}),
    }),
    abandoned: listOf(v.object({ sessionId: v.string(), signOutKey: v.optional(v.string()) })),
    ending: v.object({ reason: v.string(), lost: listOf(v.string()) }),
  },
  support: {
    draft: messageDraft,
    complaintDraft: v.object({ topic: orNull(topicSchema), body: words }),
    disputeDrafts: listOf(
      v.object({ transactionId: v.string(), problem: orNull(problemSchema), body: words }),
    ),
    outbox: listOf(
      v.object({
        ...messageDraft.entries,
        id: v.string(),
        mediaKey: orNull(v.string()),
        seq: orNull(v.number()),
        trouble: orNull(v.object({ failed: v.boolean(), text: v.string() })),
      }),
    ),
    seenSeqs: listOf(v.number()),
  },
};

/** All of a saved state that is sound. The rest starts at its initial value. */
export const restoreState = (saved: Record<string, unknown>) =>
  mapValues(reducer(undefined, { type: 'launched' }), (initial, slice) =>
    fieldByField<object>(SLICES[slice as keyof RootState], initial, saved[slice]),
  ) as RootState;

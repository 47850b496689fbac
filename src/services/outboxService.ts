import { focusManager, onlineManager } from '@tanstack/react-query';
import * as v from 'valibot';
import { isRefusal } from '../../domain/core/refusal';
import { messageBody, requiredBody } from '../../domain/support/messages';
import { MINUTE, SECOND } from '../../domain/time/clock';
import type { RootState } from '../store';
import {
  draftQueued,
  messageQueued,
  outboxRetried,
  type Outgoing,
  outgoingChanged,
  selectHasFailed,
  selectNextUnsent,
} from '../store/supportSlice';
import type { Unsubscribe } from '../types/device';
import { problemText } from '../utils/problem';
import { uploadAttachment } from './attachmentService';
import { drain, sleep } from './drain';
import { NoAnswer } from './noAnswer';
import type { Runtime } from './runtime';

/** The waits between tries that get no answer. After the last, the message shows as failed. */
const RETRY_DELAYS = [SECOND, 2 * SECOND, 4 * SECOND];

/** Moves the draft to the outbox. If it can't be sent, it stays put and this says why. */
export function queueDraft({ store, device }: Runtime): string | undefined {
  const { body, attachment } = store.getState().support.draft;
  const { issues } = v.safeParse(attachment ? messageBody : requiredBody(), body, {
    abortEarly: true,
  });
  if (issues) return issues[0].message;
  store.dispatch(draftQueued(device.newUuid()));
  store.dispatch(outboxRetried());
  return undefined;
}

/** Adds a message that a form has worded, and leaves the draft as it is. */
export function queueMessage({ store, device }: Runtime, body: string): void {
  store.dispatch(messageQueued({ id: device.newUuid(), body }));
  store.dispatch(outboxRetried());
}

const nextToSend = (state: RootState) =>
  selectHasFailed(state) ? undefined : selectNextUnsent(state);

function fileOf({ attachment, mediaKey: key }: Outgoing) {
  if (attachment?.kind !== 'pdf' || !key) return { photoKey: key };
  return { document: { key, name: attachment.name, sizeBytes: attachment.sizeBytes } };
}

/** A file's upload is a step of its own, so that its key is kept if the send then fails. */
async function takeStep(runtime: Runtime, outgoing: Outgoing): Promise<Partial<Outgoing>> {
  const { id, body, about, attachment, mediaKey } = outgoing;
  if (attachment && !mediaKey) return { mediaKey: await uploadAttachment(runtime, attachment) };
  // If the id were not saved first, a restart could send the same words under another.
  await runtime.saved();
  const subject = about && { kind: about.kind, id: about.id };
  const { seq } = await runtime.call('sendSupportMessage', {
    id,
    body,
    about: subject,
    ...fileOf(outgoing),
  });
  return { seq };
}

/** Sends the outbox in order. A failed message gets another go whenever things may have improved. */
export function runOutbox(runtime: Runtime, rest = sleep): Unsubscribe {
  const { store } = runtime;
  let misses = 0;

  async function attempt(outgoing: Outgoing): Promise<void> {
    const update = (change: Partial<Outgoing>) =>
      store.dispatch(outgoingChanged({ ...change, id: outgoing.id }));
    try {
      update({ ...(await takeStep(runtime, outgoing)), trouble: null });
    } catch (error) {
      if (isRefusal(error, 'rate_limited')) {
        update({ trouble: { failed: false, text: "That's a lot at once. This will go shortly." } });
        return rest(error.figures.retryInMs ?? MINUTE);
      }
      if (isRefusal(error, 'session_locked')) return rest(SECOND);
      const delayMs =
        (error instanceof NoAnswer || isRefusal(error, 'busy')) && RETRY_DELAYS[misses++];
      if (delayMs) return rest(delayMs);
      update({ trouble: { failed: true, text: problemText(error) } });
    }
    misses = 0;
  }

  const retryIf = (isBetter: boolean) => isBetter && store.dispatch(outboxRetried());
  store.dispatch(outboxRetried());
  const stops = [
    onlineManager.subscribe(retryIf),
    focusManager.subscribe(retryIf),
    drain(store, nextToSend, attempt),
  ];
  return () => stops.forEach(stop => stop());
}

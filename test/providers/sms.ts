import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { PROVIDER_DEADLINE, type SmsSender } from '../../functions/src/core/providers';
import { inTime, repeatedly, type Suite } from './suite';

export interface SmsSandbox {
  /** A new adapter each time, as each instance of a function has its own. */
  connect(): SmsSender;
  /** An adapter whose every request fails, such as one with a wrong key. */
  connectFailing(): SmsSender;
  /** A number that the vendor sends to, and one that it refuses. */
  numbers: { accepted: string; refused: string };
  /** Waits for any text that is on its way, then gives the words of all that reached a number. */
  textsTo(number: string): Promise<string[]>;
}

const LONGEST_ID = 200;

/** Its words carry a mark of their own, so that earlier texts to the number don't matter. */
function newText(sandbox: SmsSandbox, words = 'A test.') {
  const mark = randomUUID();
  const to = sandbox.numbers.accepted;
  const text = { id: mark, to, body: `Coppice: ${words} ${mark}` };
  const arrived = async () => (await sandbox.textsTo(to)).filter(body => body.includes(mark));
  async function assertArrived(count: number) {
    const { length } = await arrived();
    assert.equal(length, count, `${length} arrived, and ${count} should have`);
  }
  return { text, arrived, assertArrived };
}

export const smsSuite: Suite<SmsSandbox> = {
  deadlineMs: PROVIDER_DEADLINE,
  checks: {
    async 'Delivers the words unchanged'(sandbox) {
      const { text, arrived } = newText(sandbox, `Tŷ Dŵr & Sons' fee is "£6.50". `.repeat(12));
      await sandbox.connect().send(text);
      assert.deepEqual([...(await arrived())], [text.body]);
    },

    async 'Sends a repeated id only once'(sandbox) {
      const { text, assertArrived } = newText(sandbox);
      await repeatedly(() => sandbox.connect().send(text));
      await assertArrived(1);
    },

    async 'Treats new words under an old id as a repeat'(sandbox) {
      const { text, arrived } = newText(sandbox);
      const sms = sandbox.connect();
      await sms.send(text);
      await sms.send({ ...text, body: `${text.body} Reworded.` });
      assert.deepEqual([...(await arrived())], [text.body]);
    },

    async 'Sends every new id'(sandbox) {
      const { text, assertArrived } = newText(sandbox);
      const start = text.id.padEnd(LONGEST_ID - 1, '_');
      for (const end of '12') await sandbox.connect().send({ ...text, id: start + end });
      await assertArrived(2);
    },

    async 'Rejects when a text is not accepted'(sandbox) {
      const refused = { ...newText(sandbox).text, to: sandbox.numbers.refused };
      await assert.rejects(sandbox.connect().send(refused), 'a refused number');
      await assert.rejects(sandbox.connectFailing().send(newText(sandbox).text), 'a failure');
    },

    async 'Sends an id that failed before'(sandbox) {
      const { text, assertArrived } = newText(sandbox);
      await Promise.allSettled([sandbox.connectFailing().send(text)]);
      await sandbox.connect().send(text);
      await assertArrived(1);
    },

    async 'Answers in time'(sandbox, deadlineMs) {
      await inTime(deadlineMs, 'send', sandbox.connect().send(newText(sandbox).text));
    },
  },
};

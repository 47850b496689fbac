import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { addApplicant } from '../../dev/seed/applications';
import { jobs } from '../../functions/src/jobs';
import { messagesOf } from '../../functions/src/support/records';
import { approve } from '../support/applicants';
import { newPerson } from '../support/customers';
import { serverLog } from '../support/serverLog';
import { openTestBank } from '../support/testBank';

const PASSWORD = 'a password of my own';
const MESSAGE = 'Words for support alone';

test('failures log no code, password or message text', async () => {
  const bank = await openTestBank();
  const customer = await addApplicant(bank, newPerson());
  await approve(bank.agent, customer);
  const texts = [];
  const failing = {
    ...bank,
    sms: {
      async send({ body }) {
        texts.push(body);
        throw new Error(`Could not send "${body}"`);
      },
    },
  };
  // A callable logs any error that it does not turn into a refusal.
  const thrown = [];
  const fail = (...call) =>
    customer.call(...call).catch(error => thrown.push(inspect(error, { depth: null })));

  await fail('requestProofCode', { purpose: 'enrol' }, failing);
  await jobs.sendTexts.run(failing);
  await fail('createSignIn', { email: customer.email, password: PASSWORD.repeat(20) });
  await customer.call('createSignIn', { email: customer.email, password: PASSWORD });
  await customer.call('sendSupportMessage', { id: randomUUID(), body: MESSAGE });
  const [stored] = await messagesOf(bank, customer.userId).listDocuments();
  await stored.update({ sentAt: 'damaged' });
  await fail('getSupportThread', {});

  expect([thrown.length, texts.length, serverLog.length]).toEqual([3, 2, 2]);
  const everything = [...serverLog, ...thrown].join('\n');
  for (const secret of [PASSWORD, MESSAGE, ...texts.map(text => text.slice(0, 20))])
    expect(everything).not.toContain(secret);
});

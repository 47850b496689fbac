import { addAccountHolder } from '../../dev/seed/people';
import { at, postSample } from '../../dev/seed/postings';

let made = 0;

/** Someone new each time, with their own e-mail address and mobile number. */
export function newPerson() {
  made += 1;
  return {
    fullName: 'Nia Pritchard',
    businessName: 'Harbour Joinery Ltd',
    email: `customer${made}@example.com`,
    mobile: `+447700900${200 + (made % 800)}`,
  };
}

/** An account holder. `opened` is an ISO instant, and `pence` is paid in at that moment. */
export async function addCustomer(bank, { opened, pence = 0, internalSwitch, ...person } = {}) {
  const opening = opened ? Date.parse(opened) : bank.clock.now();
  const customer = await addAccountHolder(
    bank,
    { ...newPerson(), ...person },
    { internalSwitch, at: opening },
  );
  if (pence > 0) await postSample(at(bank, opening), customer.accountId, pence);
  return customer;
}

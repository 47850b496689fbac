import { APPLICANT_DOB } from '../../dev/logins';
import { mobileProof, newVisitor } from '../../dev/seed/applications';
import { serve } from '../../functions/src/serve';

export async function approve(agent, { applicationId }) {
  for (const check of ['identity', 'credit', 'registry'])
    await agent.call('recordApplicationCheck', { applicationId, check, result: 'passed' });
  await agent.call('approveApplication', { applicationId });
}

/** Asks for a lost session back, as someone who holds that mobile. */
export async function comeBack(
  bank,
  { email, mobile, dob = APPLICANT_DOB },
  caller = newVisitor(),
) {
  const proof = await mobileProof(bank, caller, mobile);
  return serve(bank, 'returnToApplication', caller, { ...proof, email, dob });
}

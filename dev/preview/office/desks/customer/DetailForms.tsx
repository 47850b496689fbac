import { ActionForm, type Entered } from '../../ActionForm';
import { Input } from '../../inputs';
import { asAgent } from '../../server';

const Reason = () => (
  <Input label="Reason, and how you checked it was them" name="reason" required />
);

export function DetailForms({ userId }: { userId: string }) {
  async function amend({ text, pence }: Entered) {
    const address = { street: text('street'), town: text('town'), postcode: text('postcode') };
    const amendment = {
      ...(text('fullName') && { fullName: text('fullName') }),
      ...(text('dob') && { dob: text('dob') }),
      ...(text('businessName') && { businessName: text('businessName') }),
      ...(Object.values(address).some(Boolean) && { address }),
      ...(text('turnover') && { turnoverPence: pence('turnover') }),
    };
    if (Object.keys(amendment).length === 0) throw new Error('Fill in what has changed.');
    await asAgent('amendCustomer', { userId, ...amendment, reason: text('reason') });
  }

  const changeMobile = ({ text }: Entered) =>
    asAgent('changeMobile', { userId, mobile: text('mobile'), reason: text('reason') });

  return (
    <>
      <ActionForm title="Amend their details" actions={{ Amend: amend }}>
        <small>Leave empty whatever stays the same.</small>
        <Input label="Full name" name="fullName" />
        <Input label="Date of birth" name="dob" type="date" />
        <Input label="Business name" name="businessName" />
        <Input label="Building and street" name="street" />
        <Input label="Town or city" name="town" />
        <Input label="Postcode" name="postcode" />
        <Input label="Yearly turnover" name="turnover" />
        <Reason />
      </ActionForm>
      <ActionForm title="Change a mobile number" actions={{ 'Change the number': changeMobile }}>
        <Input label="New number" name="mobile" type="tel" required />
        <Reason />
      </ActionForm>
    </>
  );
}

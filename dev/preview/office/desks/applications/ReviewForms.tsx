import type { ApplicationCase } from '../../../../../domain/applications/agentCalls';
import type { Check } from '../../../../../domain/applications/model';
import { ActionForm } from '../../ActionForm';
import { Input } from '../../inputs';
import { asAgent } from '../../server';

export function ReviewForms({ application }: { application: ApplicationCase }) {
  const { id: applicationId, status, business } = application;
  const results = (check: Check) => ({
    Passed: () => asAgent('recordApplicationCheck', { applicationId, check, result: 'passed' }),
    Failed: () => asAgent('recordApplicationCheck', { applicationId, check, result: 'failed' }),
  });
  return (
    <>
      {status === 'submitted' && (
        <ActionForm
          title="Review"
          actions={{ 'Start review': () => asAgent('startApplicationReview', { applicationId }) }}
        />
      )}
      <ActionForm title="Identity check" actions={results('identity')} />
      <ActionForm title="Credit check" actions={results('credit')} />
      {business.type === 'limited' && (
        <ActionForm title="Registry check" actions={results('registry')} />
      )}
      <ActionForm
        title="Ask for more"
        actions={{
          Ask: ({ text }) => asAgent('askApplicant', { applicationId, question: text('question') }),
        }}
      >
        <Input label="Question" name="question" />
      </ActionForm>
      <ActionForm
        title="Decide"
        actions={{
          // First, because Enter in the reason presses a form's first button.
          Decline: ({ text, data }) =>
            asAgent('declineApplication', {
              applicationId,
              reason: text('reason'),
              hadAccountBefore: data.has('hadAccountBefore'),
            }),
          Approve: () => asAgent('approveApplication', { applicationId }),
        }}
      >
        <Input label="Reason for declining" name="reason" />
        <Input
          label="Declining because they have had an account"
          name="hadAccountBefore"
          type="checkbox"
        />
      </ActionForm>
    </>
  );
}

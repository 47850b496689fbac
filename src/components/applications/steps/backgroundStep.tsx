import { eligibilityForm } from '../../../../domain/applications/answers';
import { EligibilityFields } from '../EligibilityFields';
import type { Step } from './step';

/** The eligibility questions, for the bank's records. Here no answer turns anyone away. */
export const backgroundStep: Step = {
  title: 'The basics',
  schema: () => eligibilityForm,
  Fields: EligibilityFields,
};

import * as v from 'valibot';
import type { Product } from '../../../../domain/applications/model';
import { backgroundStep } from './backgroundStep';
import { businessStep } from './businessStep';
import { consentStep } from './consentStep';
import { identityStep } from './identityStep';
import { loanStep } from './loanStep';
import { personalStep } from './personalStep';
import { reviewStep } from './reviewStep';
import type { Step, StepContext } from './step';
import { switchStep } from './switchStep';

const DETAILS = [backgroundStep, personalStep, businessStep, identityStep];

const STEPS: Record<Product, Step[]> = {
  current: [personalStep, businessStep, identityStep, switchStep, consentStep, reviewStep],
  savings: [...DETAILS, reviewStep],
  loan: [loanStep, ...DETAILS, consentStep, reviewStep],
};

export const stepsOf = ({ product, isEstablished }: StepContext['draft']): Step[] =>
  STEPS[product].filter(step => !isEstablished || !DETAILS.includes(step));

/** Where the draft was left, unless a changed answer has undone an earlier step. */
export function stepReached(context: StepContext): Step {
  const { step, answers } = context.draft;
  const isDue = ({ schema }: Step, index: number) =>
    index === step || !v.is(schema(context), answers);
  return stepsOf(context.draft).find(isDue) ?? reviewStep;
}

import * as v from 'valibot';
import type { Product } from '../../../../domain/applications/model';
import { businessStep } from './businessStep';
import { consentStep } from './consentStep';
import { identityStep } from './identityStep';
import { personalStep } from './personalStep';
import { reviewStep } from './reviewStep';
import type { Situation, Step } from './step';
import { switchStep } from './switchStep';

export const STEPS: Record<Product, Step[]> = {
  current: [personalStep, businessStep, identityStep, switchStep, consentStep, reviewStep],
};

/** Where the draft was left, unless a changed answer has undone an earlier step. */
export function stepReached(situation: Situation): Step {
  const { product, step, answers } = situation.draft;
  const isDue = ({ schema }: Step, index: number) =>
    index === step || !v.is(schema(situation), answers);
  return STEPS[product].find(isDue) ?? reviewStep;
}

import * as v from 'valibot';
import { positivePence, typedPounds } from '../../domain/core/fields';
import { useForm } from './useForm';
import { useInstructionForm } from './useInstructions';
import { useRead } from './useRead';

export const useProductRates = () => useRead('getProductRates', {});

const moveSchema = v.object({
  direction: v.picklist(['in', 'out'], 'Choose which way to move it'),
  amountPence: v.pipe(typedPounds, positivePence),
});

export function useMoveForm() {
  const move = useInstructionForm('savingsMove');
  const form = useForm({
    schema: moveSchema,
    initialValues: { direction: '', amountPence: '' },
    isReadOnly: move.isBusy,
    onSubmit: move.send,
  });
  return { form, move };
}

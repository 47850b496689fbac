import { View } from 'react-native';
import * as v from 'valibot';
import { CATEGORIES } from '../../../domain/transactions/categories';
import { categorySchema, type Transaction } from '../../../domain/transactions/model';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { useForm } from '../../hooks/useForm';
import { useSaveCategory } from '../../hooks/useTransactions';
import { useTheme } from '../../theme';
import { Pill, Sheet, Text } from '../ui';
import { SaveFooter } from './SaveFooter';

export function CategorySheet(props: { transaction: Transaction; onClose(): void }) {
  const { transaction, onClose } = props;
  const { tw } = useTheme();
  const save = useSaveCategory();
  const form = useForm({
    schema: v.object({ category: categorySchema }),
    initialValues: { category: transaction.category },
    onSubmit: ({ category }) =>
      save.mutateAsync({ transactionId: transaction.id, category }, { onSuccess: onClose }),
  });
  const { value, onChange } = form.field('category');
  return (
    <Sheet title="Category" onClose={onClose} footer={<SaveFooter form={form} />}>
      <Text variant="small" color="secondary">
        Later transactions with {transaction.counterparty} will get this category too.
      </Text>
      <View role="radiogroup" aria-label="Category" style={tw`flex-row flex-wrap gap-2`}>
        {CATEGORIES.map(category => (
          <Pill
            key={category}
            role="radio"
            label={CATEGORY_LOOKS[category].label}
            checked={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </Sheet>
  );
}

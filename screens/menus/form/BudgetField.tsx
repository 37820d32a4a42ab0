import Wallet from 'lucide-react-native/icons/wallet';
import { useWatch } from 'react-hook-form';
import type { FieldProps } from '../../../components/fields/Field';
import { FormField } from '../../../components/fields/FormField';
import { formatMoney } from '../../../shared/money/money';
import { parseAmount } from '../../../shared/money/parseAmount';
import type { MenuFormControl } from './useMenuForm';

interface Props extends Partial<FieldProps> {
  control: MenuFormControl;
}

export function BudgetField({ control, ...field }: Props) {
  const [typed, currency, people, days, mealTypes] = useWatch({
    control,
    name: ['budgetAmount', 'currency', 'people', 'days', 'mealTypes'],
  });
  const budget = parseAmount(typed, currency);
  const servings = people * days * mealTypes.length;

  return (
    <FormField
      control={control}
      name="budgetAmount"
      label="Budget"
      hint={
        budget
          ? `${formatMoney(budget / servings, currency)} a serving`
          : 'For all meals and all people'
      }
      icon={Wallet}
      inputMode="decimal"
      maxLength={16}
      {...field}
    />
  );
}

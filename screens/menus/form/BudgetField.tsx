import Wallet from 'lucide-react-native/icons/wallet';
import { useWatch } from 'react-hook-form';
import { FormField } from '../../../components/fields/FormField';
import { formatMoney } from '../../../shared/money/money';
import { parseAmount } from '../../../shared/money/parseAmount';
import type { MenuFormControl } from './useMenuForm';

export function BudgetField({
  control,
  className,
}: {
  control: MenuFormControl;
  className?: string;
}) {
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
      className={className}
    />
  );
}

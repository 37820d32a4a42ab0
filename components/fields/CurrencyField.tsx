import { currencyOptions } from '../../shared/money/currencies';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface Props extends Partial<FieldProps> {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyField(props: Props) {
  return (
    <SelectField
      label="Currency"
      options={currencyOptions(props.value)}
      {...props}
    />
  );
}

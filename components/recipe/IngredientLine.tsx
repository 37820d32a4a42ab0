import { memo } from 'react';
import { Text } from '../base/Text';

interface Props {
  amount: string;
  name: string;
  text: string;
}

/** The line as it reads, with the amount in bold and the note set back. */
export const IngredientLine = memo(function IngredientLine({
  amount,
  name,
  text,
}: Props) {
  const nameStart = text.indexOf(name, amount.length);
  const nameEnd = nameStart + name.length;
  return (
    <Text>
      <Text variant="amount">{text.slice(0, nameStart)}</Text>
      {name}
      <Text tone="muted">{text.slice(nameEnd)}</Text>
    </Text>
  );
});

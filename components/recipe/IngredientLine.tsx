import { memo } from 'react';
import { Text } from '../base/Text';

interface Props {
  amount: string;
  name: string;
  text: string;
  className?: string;
}

/** The line as it reads, with the amount in bold and the note set back. */
export const IngredientLine = memo(function IngredientLine({
  amount,
  name,
  text,
  className,
}: Props) {
  const nameStart = text.indexOf(name, amount.length);
  const before = text.slice(0, nameStart);
  const after = text.slice(nameStart + name.length);
  return (
    <Text className={className}>
      {before ? <Text variant="amount">{before}</Text> : null}
      {name}
      {after ? <Text tone="muted">{after}</Text> : null}
    </Text>
  );
});

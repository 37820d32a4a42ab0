import { Text } from '../base/Text';

interface Props {
  ingredient: { amount: string; name: string; text: string };
}

/** The line as it reads, with the amount in bold and the note set back. */
export function IngredientLine({ ingredient: { amount, name, text } }: Props) {
  const nameEnd = text.indexOf(name, amount.length) + name.length;
  return (
    <Text>
      <Text variant="action" tone="accent">
        {amount}
      </Text>
      {text.slice(amount.length, nameEnd)}
      <Text tone="muted">{text.slice(nameEnd)}</Text>
    </Text>
  );
}

import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { TextField } from '../../../components/fields/TextField';
import { formatAmount } from '../../../shared/money/money';
import { parseAmount } from '../../../shared/money/parseAmount';
import { costSchema, type Menu } from '../../../shared/schemas/menu';
import { peopleCount } from '../wording';

interface Props {
  menu: Menu;
  cost: number | null;
  onSubmit: (cost: number | null) => Promise<void>;
}

export function CostForm({
  menu: { currency, people },
  cost,
  onSubmit,
}: Props) {
  const [typed, setTyped] = useState(
    cost === null ? '' : formatAmount(cost, currency),
  );
  const [problem, setProblem] = useState<string>();

  async function submit() {
    const amount = typed.trim() ? (parseAmount(typed, currency) ?? NaN) : null;
    const { error } = costSchema.nullable().safeParse(amount);
    setProblem(error?.issues[0]?.message);
    if (!error) await onSubmit(amount);
  }

  return (
    <>
      <TextField
        label={`Cost in ${currency}`}
        hint={`For ${peopleCount(people)}. Leave it empty if you don’t know.`}
        error={problem}
        inputMode="decimal"
        maxLength={16}
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label="Set cost" onPress={submit} />
    </>
  );
}

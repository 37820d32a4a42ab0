import { useState } from 'react';
import { z } from 'zod';
import { allChips } from '../../components/fields/ChipField';
import type { Leftovers } from '../../services/ai/fridge';
import { fridgeRequestSchema } from '../../shared/schemas/ai';
import { DEFAULT_SERVINGS } from '../../shared/schemas/recipe';

const leftoversSchema = fridgeRequestSchema.omit({ seenTitles: true });

const valuesOf = (leftovers?: Partial<Leftovers>) => ({
  entry: { chips: leftovers?.ingredients ?? [], typed: '' },
  servings: leftovers?.servings ?? DEFAULT_SERVINGS,
  note: leftovers?.note ?? '',
});

export type LeftoversForm = ReturnType<typeof useLeftoversForm>;

export function useLeftoversForm(initial?: Leftovers) {
  const [values, setValues] = useState(valuesOf(initial));
  const [submitted, setSubmitted] = useState(false);
  const foods = allChips(values.entry);
  const { data, error } = leftoversSchema.safeParse({
    ...values,
    ingredients: foods,
  });

  return {
    ...values,
    foods,
    errors: submitted && error ? z.flattenError(error).fieldErrors : {},
    change: (change: Partial<typeof values>) =>
      setValues({ ...values, ...change }),
    clear: () => {
      setValues(valuesOf({ servings: values.servings }));
      setSubmitted(false);
    },
    /** The request, or undefined once the fields show what is wrong. */
    validate: () => {
      setSubmitted(true);
      return data;
    },
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { parseAmount } from '../../../shared/money/parseAmount';
import {
  menuDetailsSchema,
  type MenuDetails,
} from '../../../shared/schemas/menu';
import { requiredText } from '../../../shared/schemas/text';

const { budgetAmount, ...detailFields } = menuDetailsSchema.shape;

/** A menu's details with the budget as it is typed. What that means depends on the currency. */
const menuFormSchema = z
  .object({ ...detailFields, budgetAmount: requiredText('Budget', 30) })
  .transform((form): z.input<typeof menuDetailsSchema> => ({
    ...form,
    budgetAmount: parseAmount(form.budgetAmount, form.currency) ?? NaN,
  }))
  .pipe(menuDetailsSchema);

type MenuFormValues = z.input<typeof menuFormSchema>;

export type MenuFormControl = Control<MenuFormValues, unknown, MenuDetails>;

export const useMenuForm = (defaultValues: MenuFormValues) =>
  useForm({ resolver: zodResolver(menuFormSchema), defaultValues });

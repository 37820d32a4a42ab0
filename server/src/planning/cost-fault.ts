import { costSchema } from '../../../shared/schemas/menu';

/** A model's grammar ignores the bounds of a decimal number, so they are checked afterwards. */
export const costFault = (cost: number) =>
  costSchema.positive('Cost must be more than 0').safeParse(cost).error
    ?.issues[0]?.message;

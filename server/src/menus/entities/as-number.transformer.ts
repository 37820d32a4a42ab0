import type { ValueTransformer } from 'typeorm';

/** pg hands numeric and bigint over as text, where "3.00" + "1.50" is "3.001.50". */
export const asNumber: ValueTransformer = {
  to: (value: number | null) => value,
  from: (text: string | null) => (text === null ? null : Number(text)),
};

import { plainText } from '../html/plain-text';
import type { Page } from './page';

export function meta({ elements }: Page, property: string): string | undefined {
  const tag = elements.find(
    ({ name, attribs }) =>
      name === 'meta' && (attribs.property ?? attribs.name) === property,
  );
  return plainText(tag?.attribs.content ?? '') || undefined;
}

import { foldText } from '../../../../shared/search/foldText';

const JOINER = /^(and|with|und|mit|et|aux?|y|con|e|en|met|com|de)$/;

function dishKey(title: string): string {
  const words = foldText(title).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [title];
  return words
    .filter(word => !JOINER.test(word))
    .sort()
    .join(' ');
}

/** "Spinach and feta pie" is the same dish as "Feta & spinach pie". */
export const isSameDish = (a: string, b: string) => dishKey(a) === dishKey(b);

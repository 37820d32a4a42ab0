import { list } from '../../text/patterns';

export interface WordForms {
  singular: string;
  plural: string;
}

/** Reads a list of nouns, each written as "cup(s)", "leaf/leaves" or "tsp". */
export const wordForms = (entries: string): WordForms[] =>
  list(entries).map(entry => {
    const [singular = entry, plural = singular] = entry.split('/');
    return {
      singular: singular.replace(/\(\w+\)/g, ''),
      plural: plural.replace(/[()]/g, ''),
    };
  });

/** The form that suits the quantity, with the capital that `written` has. */
export function formFor(forms: WordForms, quantity: number, written: string) {
  const form = quantity > 1 ? forms.plural : forms.singular;
  if (written === written.toUpperCase()) return form.toUpperCase();
  const first = form.charAt(0);
  const isLowerCase = written.charAt(0) === written.charAt(0).toLowerCase();
  return (
    (isLowerCase ? first.toLowerCase() : first.toUpperCase()) + form.slice(1)
  );
}

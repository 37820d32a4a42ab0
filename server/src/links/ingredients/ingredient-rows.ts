import { readAmount } from '../../../../shared/ingredients/readAmount';
import { isInHeadingTag } from '../card/line-kinds';
import { buildOf, type Line } from '../html/line';
import { buildOfBox, closest, holds } from '../html/tree';
import { foodWordsOf, shareAmong, wordsIn } from '../page/words';

/** One line for each ingredient, however the page boxes them. */
export const ingredientRowsOf = (run: Line[]) =>
  joinNotes(
    joinLoneAmounts(withBareNames(run).flatMap(parted).map(withoutGlossary)),
  );

/** Where amount and name have a box each, a name's box with no amount beside it is a row too. */
function withBareNames(run: Line[]): Line[] {
  const rowByNameClass = new Map(
    run.flatMap(row =>
      (row.pieces ?? [])
        .filter(
          piece => piece.block !== row.block && !/\p{N}/u.test(piece.text),
        )
        .slice(0, 1)
        .map(name => [name.block?.attribs.class, row] as const),
    ),
  );
  rowByNameClass.delete(undefined);
  return run.map(line => {
    const row =
      !line.isListItem && rowByNameClass.get(line.block?.attribs.class);
    const block =
      row && closest(line.block, box => buildOfBox(box) === buildOf(row));
    return block
      ? { ...line, block, isListItem: true, standsOut: false }
      : line;
  });
}

/** A list's item or a table's cell may hold a short list itself. */
function parted(row: Line): Line[] {
  const { pieces = [] } = row;
  const [first, ...others] = pieces.filter(
    ({ text }) => /^\p{N}/u.test(text) && foodWordsOf(text).size > 0,
  );
  const isList =
    others.filter(other => other.element === first?.element).length > 1;
  return isList ? pieces.map(piece => ({ ...piece, isListItem: true })) : [row];
}

/** A glossary's entry may pop up from the row, under the food's name. */
export function withoutGlossary(row: Line): Line {
  const { pieces = [] } = row;
  const end = pieces.findIndex(
    (piece, at) =>
      isInHeadingTag(piece) &&
      shareAmong(wordsIn([piece]), wordsIn(pieces.slice(0, at))) === 1,
  );
  if (end < 0) return row;
  const own = pieces.slice(0, end).map(({ text }) => text);
  return { ...row, text: own.join(' ') };
}

/** In a grid, "40 g" and "bacon" are neighbours with no row around them. */
function joinLoneAmounts(run: Line[]): Line[] {
  const joinsNext = run.map(({ text, block }, at) => {
    const next = run[at + 1];
    return (
      next &&
      block?.name !== 'li' &&
      /^\p{N}.{0,20}$/u.test(text) &&
      readAmount(`${text} food`)?.rest === 'food' &&
      !/^\p{N}/u.test(next.text)
    );
  });
  return run.flatMap((line, at) => {
    if (joinsNext[at] || !/\p{L}/u.test(line.text)) return [];
    return joinsNext[at - 1]
      ? { ...line, text: `${run[at - 1]?.text} ${line.text}` }
      : line;
  });
}

/** A note in a list of its own, inside an ingredient's row, is no further ingredient. */
function joinNotes(run: Line[]): Line[] {
  const rows: Line[] = [];
  for (const line of run) {
    const row = rows.at(-1);
    const isItsNote =
      row?.block?.name === 'li' &&
      /note/i.test(line.block?.attribs.class ?? '') &&
      holds(row.block, line);
    if (isItsNote)
      rows.splice(-1, 1, { ...row, text: `${row.text}, ${line.text}` });
    else rows.push(line);
  }
  return rows;
}

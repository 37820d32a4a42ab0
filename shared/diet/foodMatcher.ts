import { FOOD_GROUPS } from './foodGroups';
import { joinClauses, toClauses, wordPattern } from './foodWords';
import { realFoods, WITHOUT } from './lookalikes';

const GROUPS = FOOD_GROUPS.map(({ names, foods, substitutes }) => ({
  name: new RegExp(`^ ${wordPattern(names)} $`),
  member: new RegExp(` ${wordPattern(`${names}, ${foods}`)} `),
  substitutes: substitutes ? [wordPattern(substitutes)] : [],
}));

const IMITATION = wordPattern('replacer, *ersatz');
const ADVICE = wordPattern('use, choose, certified, ensure, make sure it *');

interface FoodLine {
  clauses: string[];
  /** For each clause, what is left once its lookalikes are gone. */
  foods: string[];
}

export function toFoodLine(clauses: string[]): FoodLine {
  return { clauses, foods: clauses.map(realFoods) };
}

/** Gives a test of whether a line holds this food or one of its group. */
export function matcherOf(name: string): (line: FoodLine) => boolean {
  const food = joinClauses(toClauses(name));
  if (!food) return () => false;
  // Someone who avoids "peanut butter" means just that.
  if (realFoods(food) !== food) {
    return ({ clauses }) => joinClauses(clauses).includes(food);
  }

  const groups = GROUPS.filter(group => group.name.test(food));
  const word = food.trim();
  const spellings = groups.length
    ? groups.map(({ member }) => member)
    : [spellingsOf(word)];
  const isSubstitute = substituteTest([
    ...groups.flatMap(({ substitutes }) => substitutes),
    `${word}(?: free(?! range)|frei\\S*|vrij\\S*)`,
    `${WITHOUT} ${word}`,
    IMITATION,
  ]);

  return ({ clauses, foods }) => {
    const words = joinClauses(
      foods.filter((_, at) => !isSubstitute(clauses[at], clauses[at + 1])),
    );
    return spellings.some(spelling => spelling.test(words));
  };
}

/** A mark counts within a clause ("queso vegano") or as the whole next one ("pasta, gluten-free"). */
function substituteTest(marks: string[]) {
  const mark = `(?:${marks.join('|')})`;
  const within = new RegExp(` ${mark} `);
  const alone = new RegExp(`^ (?:${ADVICE} )?${mark} (?:if .*)?$`);
  return (clause = '', next = '') => within.test(clause) || alone.test(next);
}

const ENDING = '(?:en|[aeion]|ов|[аиы])';
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;

/**
 * A long word also counts inside a compound ("Zwiebel" in "Frühlingszwiebeln").
 * A short one must stand alone, or "pea" would rule out peaches.
 */
function spellingsOf(food: string): RegExp {
  if (UNSPACED_SCRIPT.test(food)) return new RegExp(food);
  const stem = food.replace(new RegExp(`${ENDING}$`), '');
  if (stem.length >= 6) return new RegExp(stem);
  if (stem.length >= 4) return new RegExp(` ${stem}${ENDING}? |\\S{3}${food} `);
  return new RegExp(` ${food} `);
}

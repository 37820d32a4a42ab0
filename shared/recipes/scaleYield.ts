import { withNounAgreeing } from '../ingredients/inflectFood';
import { replaceMeasures } from '../ingredients/measures';
import {
  isAmountOfFood,
  scaleMeasure,
  type Scale,
} from '../ingredients/scaleIngredient';
import { isMeasured } from '../ingredients/units';
import { numberValue } from '../text/numbers';

const COUNT_IN_WORDS = /(?<=^(?:makes )?)(?:one|two|three|four)\b/i;
const BEFORE_A_SIZE = /(?:of |à |de |[x×] ?)$/;
const CLAUSE_END = /^\)?(?:$|[,;.])/;

/** "Makes 1.5 litres" doubles to "Makes 3 litres". The size of a tin or of one piece stays. */
export function scaleYield(text: string, scale: Scale) {
  const inNumerals = text.replace(COUNT_IN_WORDS, word =>
    String(numberValue(word)),
  );
  let countsPieces = false;

  const scaled = replaceMeasures(inNumerals, (measure, before, after) => {
    const isWeighed = measure.unit !== null && isMeasured(measure.unit);
    // After a count of pieces, only a measure that stands alone is that of the whole.
    const standsAlone = CLAUSE_END.test(after) && !BEFORE_A_SIZE.test(before);
    const scales = measure.unit
      ? isAmountOfFood(measure, before, after) &&
        (standsAlone || !isWeighed || !countsPieces)
      : isAmountOfFood(measure, before, after) || standsAlone;
    countsPieces ||= scales && !isWeighed;
    return scales ? scaleMeasure(measure, scale) : null;
  });
  return countsPieces ? withNounAgreeing(scaled) : scaled;
}

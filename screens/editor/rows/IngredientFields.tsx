import { useState } from 'react';
import { View } from 'react-native';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import {
  faultsOf,
  ingredientOf,
  type IngredientParts,
} from '../../../services/editor/ingredientParts';
import { findUnit, inflectUnit } from '../../../shared/ingredients/units';
import { list } from '../../../shared/text/patterns';

const NO_PARTS: IngredientParts = {
  quantity: '',
  unit: '',
  name: '',
  note: '',
};
const COMMON_UNITS = list(`
  g, kg, ml, l, tsp, tbsp, cup, fl oz, oz, lb,
  pinch, clove, slice, piece, sprig, bunch, handful, can, jar, packet`);
const OWN_UNIT = 'Your own unit…';

interface Props {
  parts?: IngredientParts;
  showsFaults: boolean;
  onChange: (parts: IngredientParts) => void;
}

/** An ingredient's fields one by one, for when the line was read wrongly. */
export function IngredientFields({
  parts = NO_PARTS,
  showsFaults,
  onChange,
}: Props) {
  const [wantsOwnUnit, setWantsOwnUnit] = useState(false);
  const isOwnUnit =
    wantsOwnUnit || (parts.unit !== '' && !findUnit(parts.unit));

  const { quantity, quantityMax } = ingredientOf(parts);
  const common = COMMON_UNITS.map(unit =>
    inflectUnit(unit, quantityMax ?? quantity ?? 1),
  );
  const units = new Set(['', ...common, isOwnUnit ? '' : parts.unit, OWN_UNIT]);

  const faults = showsFaults ? faultsOf(parts) : {};
  const bound = (part: keyof IngredientParts) => ({
    value: parts[part],
    error: faults[part]?.[0],
    onChangeText: (text: string) => onChange({ ...parts, [part]: text }),
    autoCapitalize: 'none' as const,
  });

  function pickUnit(unit: string) {
    setWantsOwnUnit(unit === OWN_UNIT);
    onChange({ ...parts, unit: unit === OWN_UNIT ? '' : unit });
  }

  return (
    <>
      <View className="flex-row gap-3">
        <TextField
          label="Quantity"
          keyboardType="numbers-and-punctuation"
          className="flex-1"
          {...bound('quantity')}
        />
        <SelectField
          label="Unit"
          className="flex-1"
          options={[...units].map(unit => ({
            value: unit,
            label: unit || 'None',
          }))}
          value={isOwnUnit ? OWN_UNIT : parts.unit}
          onChange={pickUnit}
        />
      </View>
      {isOwnUnit && (
        <TextField
          label="Your own unit"
          autoFocus={wantsOwnUnit}
          onFocus={() => setWantsOwnUnit(true)}
          {...bound('unit')}
        />
      )}
      <TextField label="Name" {...bound('name')} />
      <TextField label="Note" placeholder="Such as diced" {...bound('note')} />
    </>
  );
}

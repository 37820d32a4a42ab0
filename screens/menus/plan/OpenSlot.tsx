import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import type { Slot } from '../../../shared/menus/slots';
import { slotName } from '../wording';

interface Props {
  slot: Slot;
  label: string;
  /** The model is choosing a dish for it. */
  isComing: boolean;
  onPress: () => void;
}

export function OpenSlot({ slot, label, isComing, onPress }: Props) {
  return (
    <Touchable
      aria-label={`Choose ${slotName(slot)}`}
      aria-busy={isComing}
      className={clsx(
        'grow flex-row flex-wrap content-center items-center justify-center gap-x-2 gap-y-1 rounded-card border px-3 py-8',
        isComing ? 'border-inset bg-inset' : 'border-dashed border-control',
      )}
      onPress={onPress}
    >
      <Icon glyph={isComing ? Sparkles : Plus} size={18} tone="accent" />
      <Text variant="smallLabel" tone="muted">
        {label}
      </Text>
    </Touchable>
  );
}

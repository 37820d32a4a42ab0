import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import type { RowActions } from '../../../hooks/editor/useRows';

interface Props {
  id: string;
  isHeading: boolean;
  isFirst: boolean;
  isLast: boolean;
  actions: RowActions;
  onToggleHeading: () => void;
}

export function RowTools({
  id,
  isHeading,
  isFirst,
  isLast,
  actions,
  onToggleHeading,
}: Props) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <IconButton
        variant="inset"
        icon={ArrowUp}
        label="Move up"
        disabled={isFirst}
        onPress={() => actions.move(id, -1)}
      />
      <IconButton
        variant="inset"
        icon={ArrowDown}
        label="Move down"
        disabled={isLast}
        onPress={() => actions.move(id, 1)}
      />
      <Chip
        icon={isHeading ? List : Heading}
        label={isHeading ? 'Make a line' : 'Make a section'}
        onPress={onToggleHeading}
      />
      <IconButton
        variant="inset"
        tone="danger"
        className="ml-auto"
        icon={Trash}
        label="Remove"
        onPress={() => actions.remove(id)}
      />
    </View>
  );
}

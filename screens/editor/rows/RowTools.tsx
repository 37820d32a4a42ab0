import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import type { RowActions } from '../../../hooks/editor/useRows';
import type { Row } from '../../../services/editor/rows';

interface Props {
  row: Row;
  index: number;
  isLast: boolean;
  actions: RowActions;
}

export function RowTools({ row, index, isLast, actions }: Props) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <IconButton
        variant="inset"
        icon={ArrowUp}
        label="Move up"
        disabled={index === 0}
        onPress={() => actions.move(index, index - 1)}
      />
      <IconButton
        variant="inset"
        icon={ArrowDown}
        label="Move down"
        disabled={isLast}
        onPress={() => actions.move(index, index + 1)}
      />
      <Chip
        icon={row.isHeading ? List : Heading}
        label={row.isHeading ? 'Make a line' : 'Make a section'}
        onPress={() => actions.setHeading(index, row, !row.isHeading)}
      />
      <IconButton
        variant="inset"
        tone="danger"
        className="ml-auto"
        icon={Trash}
        label="Remove"
        onPress={() => actions.remove(index)}
      />
    </View>
  );
}

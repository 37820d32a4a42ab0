import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon, type Glyph } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';

interface Props extends TouchableProps {
  icon?: Glyph;
  title: string;
  detail?: string;
}

/** A row of a `RowsCard` that leads somewhere. */
export function LinkRow({ icon, title, detail, ...rest }: Props) {
  return (
    <Touchable className="flex-row items-center gap-3.5 py-3.5" {...rest}>
      {icon && <Icon glyph={icon} tone="accent" />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="small" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon glyph={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}

import { View } from 'react-native';
import type { Glyph } from '../../components/base/Icon';
import { IconDisc } from '../../components/base/IconDisc';
import { Text } from '../../components/base/Text';

interface Props {
  icon?: Glyph;
  name: string;
  detail: string;
}

export function NamedRow({ icon, name, detail }: Props) {
  return (
    <View className="flex-row items-center gap-3.5 py-3">
      {icon && <IconDisc icon={icon} />}
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        <Text variant="small">{detail}</Text>
      </View>
    </View>
  );
}

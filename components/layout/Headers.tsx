import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';

interface Props {
  title?: string;
  subtitle?: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: Props) {
  return (
    <View className="min-h-[72px] flex-row flex-wrap items-center justify-between gap-2 px-gutter pb-3 pt-4">
      <View className="max-w-full">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      </View>
      <View className="max-w-full flex-row items-center gap-2">{children}</View>
    </View>
  );
}

/** The header of a pushed screen. With `closes`, it shows a cross instead of the chevron. */
export function BackHeader({
  title,
  subtitle,
  closes,
  children,
}: Props & { closes?: boolean }) {
  return (
    <View className="flex-row items-center gap-1 py-2 pl-2 pr-3">
      <BackButton closes={closes} />
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="barTitle" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="barSubtitle" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const BackButton = memo(function BackButton({ closes }: { closes?: boolean }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={closes ? X : ChevronLeft}
      label={closes ? 'Close' : 'Back'}
      onPress={() => navigation.goBack()}
    />
  );
});

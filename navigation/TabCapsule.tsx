import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon, type Glyph } from '../components/base/Icon';
import { Text } from '../components/base/Text';
import { Touchable } from '../components/base/Touchable';
import { shadows } from '../theme/shadows';
import { usePalette } from '../theme/usePalette';
import type { TabParams } from './types';

const ICONS: Record<keyof TabParams, Glyph> = {
  Recipes: BookOpen,
  Menus: CalendarDays,
  Friends: UsersRound,
  Profile: CircleUserRound,
};

const SPRING = { duration: 220, dampingRatio: 0.85 };
// As in the platforms' own tab bars, labels keep their size when text is enlarged.
const fixedSize = { fontSize: 12, lineHeight: 16 };

export function TabCapsule({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { index: activeIndex, routes } = state;
  const share = 100 / routes.length;
  const position = useDerivedValue(() => withSpring(activeIndex, SPRING));
  const pill = useAnimatedStyle(() => ({ left: `${position.get() * share}%` }));

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center px-gutter pt-6"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <Fade />
      <View
        className="w-full max-w-dialog rounded-[32px] border border-separator bg-surface p-1.5"
        style={shadows.floating}
      >
        <View role="tablist" className="flex-row">
          <Animated.View
            style={[
              { position: 'absolute', height: '100%', width: `${share}%` },
              pill,
            ]}
          >
            <View className="flex-1 rounded-[26px] bg-accent" />
          </Animated.View>
          {routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              routeKey={key}
              name={name as keyof TabParams}
              active={index === activeIndex}
              badge={descriptors[key]?.options.tabBarBadge}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: keyof TabParams;
  active: boolean;
  badge?: string | number;
}

const TabButton = memo(function TabButton({
  routeKey,
  name,
  active,
  badge,
  navigation,
}: TabButtonProps) {
  const tone = active ? 'on-fill' : 'muted';

  function open() {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={badge ? `${name}, ${badge} waiting` : name}
      onPress={open}
      className="flex-1 items-center gap-0.5 py-[7px]"
    >
      <Icon glyph={ICONS[name]} tone={tone} />
      <Text
        variant="caption"
        tone={tone}
        allowFontScaling={false}
        style={fixedSize}
      >
        {name}
      </Text>
      {badge ? <Count value={badge} /> : null}
    </Touchable>
  );
});

/** Lets the page fade out under the capsule. */
const Fade = memo(function Fade() {
  const { canvas } = usePalette();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={canvas} stopOpacity={0} />
            <Stop offset={0.6} stopColor={canvas} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
});

function Count({ value }: { value: string | number }) {
  return (
    <View className="absolute left-1/2 top-0 ml-1 min-w-5 items-center rounded-full border-2 border-surface bg-danger px-1">
      <Text
        variant="caption"
        tone="on-fill"
        allowFontScaling={false}
        style={fixedSize}
      >
        {value}
      </Text>
    </View>
  );
}

import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { Platform, View } from 'react-native';
import type { Hue } from '../../theme/palette';
import { Icon, type Glyph } from '../base/Icon';
import { IconDisc } from '../base/IconDisc';
import { Text } from '../base/Text';
import { TouchableCard } from '../layout/Card';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

export interface Choice {
  icon: Glyph;
  title: string;
  detail?: string;
  hue?: Hue;
  selected?: boolean;
  disabled?: boolean;
  onChoose: () => unknown;
}

/** Closes itself, then does what was chosen. */
export function ChoiceSheet({
  choices,
  children,
  ...sheet
}: OverlayProps & { choices: Choice[] }) {
  const waiting = useRef<Choice>(null);

  function choose(choice: Choice) {
    sheet.onClose();
    // iOS shows no picker or dialog while another modal is still leaving.
    if (Platform.OS === 'ios') waiting.current = choice;
    else choice.onChoose();
  }

  function runWaiting() {
    waiting.current?.onChoose();
    waiting.current = null;
  }

  return (
    <Sheet {...sheet} onDismiss={runWaiting}>
      {choices.map(choice => (
        <TouchableCard
          key={choice.title}
          role={choice.selected === undefined ? 'button' : 'radio'}
          aria-checked={choice.selected}
          disabled={choice.disabled}
          onPress={() => choose(choice)}
          className="flex-row items-center gap-3.5"
        >
          <IconDisc icon={choice.icon} hue={choice.hue} />
          <View className="flex-1">
            <Text variant="label">{choice.title}</Text>
            {choice.detail ? (
              <Text variant="small">{choice.detail}</Text>
            ) : null}
          </View>
          {choice.selected && <Icon glyph={Check} tone="accent" />}
        </TouchableCard>
      ))}
      {children}
    </Sheet>
  );
}

import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { useStack } from '../../../navigation/types';
import { ZoomableNote } from './ZoomableNote';

interface Props {
  photo: string;
  startsOpen: boolean;
}

/** The scanned note stays in view above the form, while the cook corrects the text under it. */
export function PinnedNote({ photo, startsOpen }: Props) {
  const navigation = useStack();
  const [isOpen, setOpen] = useState(startsOpen);

  return (
    <View
      className={clsx(
        'mb-2 overflow-hidden border-y border-separator',
        isOpen && 'h-[38%]',
      )}
    >
      {isOpen && (
        <View className="flex-1 overflow-hidden">
          <ZoomableNote photo={photo} />
        </View>
      )}
      <View className="flex-row items-center justify-between bg-surface pl-gutter pr-2">
        <Button
          variant="link"
          className="shrink"
          icon={isOpen ? ChevronUp : ChevronDown}
          label={isOpen ? 'Hide note' : 'Show note'}
          onPress={() => setOpen(!isOpen)}
        />
        <IconButton
          icon={Maximize}
          label="Open the note full screen"
          tone="muted"
          onPress={() => navigation.navigate('SourceNote', { url: photo })}
        />
      </View>
    </View>
  );
}

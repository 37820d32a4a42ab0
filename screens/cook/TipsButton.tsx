import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { Text } from '../../components/base/Text';
import { IconButton } from '../../components/controls/IconButton';
import { Sheet } from '../../components/overlays/Sheet';

export function TipsButton({ tips }: { tips: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Lightbulb}
        label="Tips"
        variant="inset"
        onPress={() => setOpen(true)}
      />
      <Sheet title="Tips" visible={open} onClose={() => setOpen(false)}>
        <Text variant="reading">{tips}</Text>
      </Sheet>
    </>
  );
}

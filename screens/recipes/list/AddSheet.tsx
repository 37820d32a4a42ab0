import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import PenLine from 'lucide-react-native/icons/pen-line';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { ChoiceSheet } from '../../../components/overlays/ChoiceSheet';
import { useOnline } from '../../../hooks/sync/useOnline';
import { useStack } from '../../../navigation/types';

export function AddSheet(sheet: { visible: boolean; onClose: () => void }) {
  const stack = useStack();
  const online = useOnline();
  const whenOnline = (detail: string) => (online ? detail : 'Needs connection');

  return (
    <ChoiceSheet
      {...sheet}
      title="Add a recipe"
      choices={[
        {
          icon: PenLine,
          title: 'Manual',
          detail: 'Type it in, or paste it from a message',
          onChoose: () => stack.navigate('Editor'),
        },
        {
          icon: Camera,
          hue: 'warning',
          title: 'Scan note',
          detail: whenOnline('Photograph a handwritten recipe'),
          onChoose: () => stack.navigate('ScanNote'),
        },
        {
          icon: Link,
          hue: 'info',
          title: 'From link',
          detail: whenOnline('Bring one in from a cooking site'),
          onChoose: () => stack.navigate('FromLink'),
        },
        {
          icon: Refrigerator,
          hue: 'success',
          title: 'From my fridge',
          detail: whenOnline('Get an idea for what you have left'),
          onChoose: () => stack.navigate('Fridge'),
        },
      ]}
    />
  );
}

import Globe from 'lucide-react-native/icons/globe';
import { EmptyState } from '../../../components/states/EmptyState';

export function LinkIntro() {
  return (
    <EmptyState
      icon={Globe}
      hue="info"
      title="Just the recipe"
      message="Paste a link, or a message with one in it. You get the ingredients, steps and photo to check before you save."
    />
  );
}

import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Flame from 'lucide-react-native/icons/flame';
import Link from 'lucide-react-native/icons/link';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../shared/recipes/durations';
import type { Draft, SourceType } from '../../shared/schemas/recipe';
import { Badge } from '../base/Badge';
import type { Glyph } from '../base/Icon';

const SOURCES: Record<SourceType, { label: string; icon: Glyph }> = {
  manual: { label: 'Manual', icon: PenLine },
  scan: { label: 'Scan', icon: Camera },
  link: { label: 'Link', icon: Link },
  ai_fridge: { label: 'AI', icon: Sparkles },
  ai_menu: { label: 'AI', icon: Sparkles },
  copy: { label: 'Copy', icon: Copy },
};

interface Props {
  recipe: Pick<Draft, 'sourceType' | 'prepMin' | 'cookMin'>;
  /** Further badges. */
  children?: ReactNode;
}

export function RecipeFacts({
  recipe: { sourceType, prepMin, cookMin },
  children,
}: Props) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {prepMin ? (
        <Badge
          hue="accent"
          icon={Clock}
          label={`Prep ${formatMinutes(prepMin)}`}
        />
      ) : null}
      {cookMin ? (
        <Badge
          hue="accent"
          icon={Flame}
          label={`Cook ${formatMinutes(cookMin)}`}
        />
      ) : null}
      <Badge {...SOURCES[sourceType]} />
      {children}
    </View>
  );
}

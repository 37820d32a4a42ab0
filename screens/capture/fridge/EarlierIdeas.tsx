import Sparkles from 'lucide-react-native/icons/sparkles';
import { RowsCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/layout/LinkRow';
import { Section } from '../../../components/layout/Section';
import type { Draft } from '../../../shared/schemas/recipe';

interface Props {
  ideas: Draft[];
  onOpen: (idea: Draft) => void;
}

export function EarlierIdeas({ ideas, onOpen }: Props) {
  if (ideas.length === 0) return null;
  return (
    <Section title="Earlier ideas">
      <RowsCard>
        {[...ideas].reverse().map(idea => (
          <LinkRow
            key={idea.title}
            icon={Sparkles}
            title={idea.title}
            detail={idea.ingredients.map(({ name }) => name).join(', ')}
            onPress={() => onOpen(idea)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

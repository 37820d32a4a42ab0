import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ScrollView, View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { useSuggestions } from '../../hooks/capture/useSuggestions';
import { useOnline } from '../../hooks/sync/useOnline';
import { AiProgressView } from './AiProgressView';
import { SuggestionCard } from './SuggestionCard';

/** "Suggested for you", for the Friends tab. It loads by itself, so it holds nothing up. */
export function Suggestions() {
  const online = useOnline();
  const { ideas, job, renew, cancel } = useSuggestions();
  const pending = job?.state === 'pending';
  const placeholder = online
    ? 'Get dishes drawn from your favorites and categories.'
    : 'Needs connection';
  const error = online ? job?.error : null;
  const remark = error ?? (ideas.length === 0 && !pending ? placeholder : null);

  const renewButton = online && !pending && (
    <Button label="New ideas" variant="link" icon={RefreshCw} onPress={renew} />
  );
  return (
    <Section title="Suggested for you" action={renewButton}>
      {pending && (
        <Card>
          <AiProgressView
            label="Thinking of dishes…"
            progress={job.progress}
            onCancel={cancel}
          />
        </Card>
      )}
      {remark ? (
        <Text role="status" tone="muted">
          {remark}
        </Text>
      ) : null}
      {ideas.length > 0 && (
        <View className="-mx-gutter">
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <View className="flex-row gap-3 px-gutter pb-2">
              {ideas.map(idea => (
                <SuggestionCard key={idea.title} idea={idea} />
              ))}
            </View>
          </ScrollView>
        </View>
      )}
    </Section>
  );
}

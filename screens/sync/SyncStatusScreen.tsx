import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { RowsCard } from '../../components/layout/Card';
import { BackHeader } from '../../components/layout/Headers';
import { LinkRow } from '../../components/layout/LinkRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { Banner } from '../../components/states/Banner';
import { useAccount } from '../../contexts/AccountContext';
import { useRecipeList } from '../../hooks/recipes/useRecipeList';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useUnsentChanges } from '../../hooks/sync/useUnsentChanges';
import { useStack } from '../../navigation/types';
import type { UnsentChange } from '../../services/collection/unsentChanges';
import { describeStatus } from './describeStatus';
import { RefusedChange } from './RefusedChange';

const MOST_ROWS = 30;

export function SyncStatusScreen() {
  const { sync } = useAccount();
  const status = useSyncStatus();
  const { brief, ...banner } = describeStatus(status);
  const { data: changes = [] } = useUnsentChanges();
  const refused = changes.filter(change => change.refusal !== null);

  return (
    <Screen
      header={<BackHeader title="Sync" />}
      footer={
        <Button
          label="Sync now"
          busy={status.syncing}
          busyLabel="Syncing…"
          onPress={sync.now}
        />
      }
    >
      <ScrollBody>
        <Banner {...banner} />
        {refused.slice(0, MOST_ROWS).map(change => (
          <RefusedChange key={change.key} change={change} />
        ))}
        <Waiting changes={changes.filter(change => change.refusal === null)} />
        <Conflicts />
      </ScrollBody>
    </Screen>
  );
}

function Waiting({ changes }: { changes: UnsentChange[] }) {
  if (changes.length === 0) return null;
  return (
    <Section title="Waiting to be sent">
      <RowsCard>
        {changes.slice(0, MOST_ROWS).map(({ key, title, summary }) => (
          <View key={key} className="py-3.5">
            <Text variant="label">{title}</Text>
            <Text variant="small">{summary}</Text>
          </View>
        ))}
      </RowsCard>
      <AndMore total={changes.length} />
    </Section>
  );
}

function Conflicts() {
  const navigation = useStack();
  const { data = [] } = useRecipeList();
  const recipes = data.filter(recipe => recipe.hasLostVersions);
  if (recipes.length === 0) return null;
  return (
    <Section title="Recipes with another version">
      <RowsCard>
        {recipes.slice(0, MOST_ROWS).map(({ id, title }) => (
          <LinkRow
            key={id}
            title={title}
            onPress={() =>
              navigation.navigate('RecipeDetail', { recipeId: id })
            }
          />
        ))}
      </RowsCard>
      <AndMore total={recipes.length} />
    </Section>
  );
}

function AndMore({ total }: { total: number }) {
  if (total <= MOST_ROWS) return null;
  return <Text variant="small">And {total - MOST_ROWS} more</Text>;
}

import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/states/Banner';
import { useStack } from '../../navigation/types';
import type { Recipe } from '../../shared/schemas/recipe';
import { formatSavedAt } from './formatSavedAt';

/** Offers the versions of a recipe that lost to a later save, one at a time. */
export function LostVersions({ recipe }: { recipe: Recipe }) {
  const navigation = useStack();
  const { id: recipeId, lostVersions } = recipe;
  const [version] = lostVersions;
  if (!version) return null;

  return (
    <Banner
      hue="warning"
      icon={GitCompare}
      title={
        lostVersions.length === 1
          ? 'This recipe has another version'
          : `This recipe has ${lostVersions.length} other versions`
      }
      message={`It was changed in two places, and the later change is shown. The one from ${formatSavedAt(version.updatedAt)} was kept for you.`}
    >
      <Button
        variant="link"
        label="Show other version"
        onPress={() =>
          navigation.navigate('LostVersion', {
            recipeId,
            versionId: version.id,
          })
        }
      />
    </Banner>
  );
}

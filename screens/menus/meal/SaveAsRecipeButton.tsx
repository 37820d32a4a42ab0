import { Button } from '../../../components/controls/Button';
import { useToast } from '../../../components/overlays/Toast';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useSourceRecipe } from '../../../hooks/menus/useSourceRecipe';
import { useStack } from '../../../navigation/types';
import type { MenuItem } from '../../../shared/schemas/menu';

/** Once the meal is in the collection, the button leads there. */
export function SaveAsRecipeButton({
  menuId,
  item,
}: {
  menuId: string;
  item: MenuItem;
}) {
  const { recipe } = item;
  const stack = useStack();
  const toast = useToast();
  const edit = useMenuEditor(menuId);
  const source = useSourceRecipe(item);

  async function save() {
    if (recipe && (await edit(editor => editor.saveAsRecipe(item, recipe)))) {
      toast('Saved to your recipes');
    }
  }

  return source ? (
    <Button
      label="Open my recipe"
      className="grow"
      onPress={() => stack.navigate('RecipeDetail', { recipeId: source.id })}
    />
  ) : (
    <Button
      label="Save as recipe"
      disabled={!recipe || source === undefined}
      className="grow"
      onPress={save}
    />
  );
}

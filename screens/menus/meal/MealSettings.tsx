import Sparkles from 'lucide-react-native/icons/sparkles';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { RowsCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/layout/LinkRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { mealTask } from '../../../services/planning/tasks';
import type { Menu, MenuItem } from '../../../shared/schemas/menu';
import { costText, peopleCount } from '../wording';
import { CostForm } from './CostForm';

export function MealSettings({ menu, item }: { menu: Menu; item: MenuItem }) {
  const edit = useMenuEditor(menu.id);
  const [repricing, setRepricing] = useState(false);
  const change = (fields: Partial<MenuItem>) =>
    edit(editor => editor.changeMeal(item, fields));
  const cost = costText(item.estCost, menu.currency);

  async function reprice(estCost: number | null) {
    if (await change({ estCost })) setRepricing(false);
  }

  async function estimate() {
    setRepricing(false);
    await edit(editor => editor.ask([mealTask('price', item)]));
  }

  return (
    <>
      <RowsCard>
        <LinkRow
          icon={Wallet}
          title={cost}
          detail={
            item.estCost === null
              ? 'Not in the total yet'
              : `Estimated for ${peopleCount(menu.people)}`
          }
          aria-label={`${cost}, change the cost`}
          onPress={() => setRepricing(true)}
        />
        <View className="py-3.5">
          <SwitchRow
            label="Lock this meal"
            hint="It stays when the menu is made cheaper"
            value={item.locked}
            onChange={locked => change({ locked })}
          />
        </View>
      </RowsCard>
      <Sheet
        title="Estimated cost"
        visible={repricing}
        onClose={() => setRepricing(false)}
      >
        <CostForm menu={menu} cost={item.estCost} onSubmit={reprice} />
        {item.recipe && item.estCost === null && (
          <Button
            label="Estimate with AI"
            variant="link"
            icon={Sparkles}
            onPress={estimate}
          />
        )}
      </Sheet>
    </>
  );
}

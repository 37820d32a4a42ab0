import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { useToast } from '../../components/overlays/Toast';
import { useKeepAwake } from '../../hooks/cook/useKeepAwake';
import { useProgress } from '../../hooks/cook/useProgress';
import { useProfile } from '../../hooks/profile/useProfile';
import { useStack } from '../../navigation/types';
import { ingredientsInStep } from '../../services/cooking/ingredientsInStep';
import { layOutRecipe } from '../../services/cooking/layOutRecipe';
import {
  freshProgress,
  hasBegun,
  resumeProgress,
  type Progress,
} from '../../services/cooking/progress';
import type { Recipe } from '../../shared/schemas/recipe';
import { IngredientChecklist } from './IngredientChecklist';
import { IngredientsSheet } from './IngredientsSheet';
import { NewTimerSheet } from './NewTimerSheet';
import { RunningTimers } from './RunningTimers';
import { StepButtons } from './StepButtons';
import { StepCounter } from './StepCounter';
import { StepPager } from './StepPager';
import { StepText } from './StepText';
import { TimerOffers } from './TimerOffers';
import { TipsButton } from './TipsButton';

interface Props {
  recipe: Recipe;
  servings: number;
  saved: Progress | null;
}

export function Cooking({ recipe, servings, saved }: Props) {
  useKeepAwake();
  const navigation = useStack();
  const toast = useToast();
  const { unitSystem } = useProfile();
  const [sheet, setSheet] = useState<'ingredients' | 'timer' | null>(null);
  const { progress, change, forget } = useProgress(
    recipe.id,
    resumeProgress(saved, recipe, servings),
  );
  const { steps, ingredients, yieldText } = useMemo(
    () => layOutRecipe(recipe, progress.servings, unitSystem),
    [recipe, progress.servings, unitSystem],
  );

  // An edit may have removed the step that the cook had reached.
  const at = Math.min(progress.step, steps.length - 1);
  const step = steps[at]!;
  const place = {
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    servings: progress.servings,
    step: at,
  };

  function goTo(position: number) {
    const next = steps[position];
    if (!next) return;
    change({ step: position });
    AccessibilityInfo.announceForAccessibility(next.text);
  }

  function finish() {
    forget();
    navigation.goBack();
    toast('Enjoy your meal');
  }

  return (
    <Screen
      header={
        <BackHeader
          closes
          title={recipe.title}
          subtitle={yieldText ?? `Serves ${progress.servings}`}
        >
          {recipe.tips ? <TipsButton tips={recipe.tips} /> : null}
          <IconButton
            icon={AlarmClockPlus}
            label="New timer"
            variant="inset"
            onPress={() => setSheet('timer')}
          />
        </BackHeader>
      }
      footer={
        <>
          <RunningTimers />
          <StepButtons
            at={at}
            count={steps.length}
            onGoTo={goTo}
            onFinish={finish}
            onShowIngredients={() => setSheet('ingredients')}
          />
        </>
      }
    >
      <StepPager
        at={at}
        count={steps.length}
        onGoTo={goTo}
        header={
          <StepCounter
            at={at}
            count={steps.length}
            onStartOver={
              hasBegun(progress)
                ? () => change(freshProgress(servings))
                : undefined
            }
          />
        }
      >
        <StepText step={step} />
        <TimerOffers text={step.text} place={place} />
        <IngredientChecklist
          title="Named in this step"
          ingredients={ingredientsInStep(step, ingredients)}
          progress={progress}
          onChange={change}
        />
      </StepPager>

      <IngredientsSheet
        visible={sheet === 'ingredients'}
        onClose={() => setSheet(null)}
        ingredients={ingredients}
        progress={progress}
        onChange={change}
      />
      <NewTimerSheet
        visible={sheet === 'timer'}
        onClose={() => setSheet(null)}
        place={place}
      />
    </Screen>
  );
}

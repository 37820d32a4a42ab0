import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { BackHeader } from '../../../components/layout/Headers';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { RecipeCover } from '../../../components/pictures/RecipePicture';
import { RecipeBody } from '../../../components/recipe/RecipeBody';
import { RecipeFacts } from '../../../components/recipe/RecipeFacts';
import { usePullToRefresh } from '../../../hooks/friends/usePullToRefresh';
import type { Recipe } from '../../../shared/schemas/recipe';
import { Comments } from '../../friends/comments/Comments';
import { CopyOrigin } from './CopyOrigin';
import { RatingCard } from './RatingCard';
import { Sources } from './Sources';
import { useTyping } from './useTyping';

/** The header, a drawn cover, one line of title and one of badges. */
const BODY_TOP = 320;

interface Props {
  recipe: Recipe;
  servings: number;
  overline?: string;
  badges?: ReactNode;
  byline?: ReactNode;
  notices?: ReactNode;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** Cards that follow the rating. */
  children?: ReactNode;
  onScale: (servings: number) => void;
  onFavorite: (favorite: boolean) => void;
  onRate: (stars: number | null) => void;
}

/** In the largest type, such a title would fill a small phone or break inside a word. */
const isLong = (title: string) => title.length > 45 || /\S{16}/.test(title);

/** What the owner and a friend both see of a recipe. */
export function RecipePage({ recipe, servings, overline, ...props }: Props) {
  const { favorite, copiedFromId } = recipe;
  const typing = useTyping();
  const refresh = usePullToRefresh();
  return (
    <Screen
      // Above the keyboard it would crowd the comment, and pass for its button.
      footer={!typing && props.footer}
      header={
        <BackHeader>
          <IconButton
            icon={Heart}
            label="Favorite"
            role="checkbox"
            aria-checked={favorite}
            filled={favorite}
            tone={favorite ? 'accent' : 'strong'}
            onPress={() => props.onFavorite(!favorite)}
          />
          {props.headerActions}
        </BackHeader>
      }
    >
      <ScrollBody onRefresh={refresh}>
        {props.notices}
        <RecipeCover recipe={recipe} />
        <View className="gap-1">
          {overline ? (
            <Text variant="overline" tone="accent">
              {overline}
            </Text>
          ) : null}
          <Text
            role="heading"
            variant={isLong(recipe.title) ? 'headline' : 'title'}
            selectable
            className="pb-2.5"
          >
            {recipe.title}
          </Text>
          <RecipeFacts recipe={recipe}>{props.badges}</RecipeFacts>
        </View>
        {props.byline}
        <RecipeBody
          recipe={recipe}
          servings={servings}
          top={BODY_TOP}
          onScale={props.onScale}
        >
          <Sources recipe={recipe} />
          {copiedFromId && <CopyOrigin originId={copiedFromId} />}
          <RatingCard rating={recipe.rating} onRate={props.onRate} />
          {props.children}
          <Comments
            id={recipe.id}
            ownerId={recipe.ownerId}
            visibility={recipe.visibility}
          />
        </RecipeBody>
      </ScrollBody>
    </Screen>
  );
}

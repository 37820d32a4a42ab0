import { clsx } from 'clsx';
import { useDeferredValue } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import type { Draft } from '../../shared/schemas/recipe';
import { tintClass } from '../../theme/classes';
import { DrawnDish } from './DrawnDish';
import { hueOf } from './hueOf';

const PHOTO_SHAPE = { aspectRatio: 3 / 2 };
const DRAWING_HEIGHT = 144;

type Pictured = Pick<Draft, 'title' | 'photoUrl'>;

/** The drawing costs more than the rest of a row, so it follows the words, as a photo does. */
function LateDish({ title, height }: { title: string; height: number }) {
  const drawn = useDeferredValue(title, '');
  return (
    <View className={clsx('flex-1', drawn !== title && 'opacity-0')}>
      {drawn !== '' && <DrawnDish title={drawn} height={height} />}
    </View>
  );
}

/** A square thumbnail. */
export function RecipePicture({
  recipe,
  size = 68,
}: {
  recipe: Pictured;
  size?: number;
}) {
  const uri = usePhotoUri(recipe.photoUrl, 'thumb');
  return (
    <View
      aria-hidden
      className={clsx(
        'overflow-hidden rounded-field',
        tintClass[hueOf(recipe.title)],
      )}
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <LateDish title={recipe.title} height={size} />
      )}
    </View>
  );
}

/** The wide picture that leads a recipe. */
export function RecipeCover({
  recipe: { title, photoUrl },
}: {
  recipe: Pictured;
}) {
  const uri = usePhotoUri(photoUrl, 'full');
  return (
    <View
      className={clsx(
        'w-full overflow-hidden rounded-3xl',
        tintClass[hueOf(title)],
      )}
      style={photoUrl ? PHOTO_SHAPE : { height: DRAWING_HEIGHT }}
    >
      {uri && (
        <Image
          aria-label={`Photo of ${title}`}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!photoUrl && <DrawnDish title={title} height={DRAWING_HEIGHT} wide />}
    </View>
  );
}

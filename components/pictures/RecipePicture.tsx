import { clsx } from 'clsx';
import { memo, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import { useAFrameLater } from '../../hooks/useAFrameLater';
import type { Draft } from '../../shared/schemas/recipe';
import { tintClass } from '../../theme/classes';
import { DrawnDish } from './DrawnDish';
import { hueOf } from './hueOf';

const PHOTO_SHAPE = { aspectRatio: 3 / 2 };
const DRAWING_HEIGHT = 144;

type Pictured = Pick<Draft, 'title' | 'photoUrl'>;

const PhotoOrDish = memo(function PhotoOrDish({
  title,
  photoUrl,
  size,
}: Pictured & { size: number }) {
  const uri = usePhotoUri(photoUrl, 'thumb');
  return uri ? (
    <Image source={{ uri }} style={StyleSheet.absoluteFill} />
  ) : (
    <DrawnDish title={title} height={size} />
  );
});

/** A square thumbnail. It costs more than the rest of a row, so it follows the words. */
export function RecipePicture({
  recipe: { title, photoUrl },
  size = 68,
}: {
  recipe: Pictured;
  size?: number;
}) {
  const wanted = useMemo(() => ({ title, photoUrl }), [title, photoUrl]);
  const drawn = useAFrameLater(wanted, null);
  return (
    <View
      aria-hidden
      className={clsx('overflow-hidden rounded-field', tintClass[hueOf(title)])}
      style={{ width: size, height: size }}
    >
      <View className={clsx('flex-1', drawn !== wanted && 'opacity-0')}>
        {drawn && <PhotoOrDish {...drawn} size={size} />}
      </View>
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

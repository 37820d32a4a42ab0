import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import {
  ChoiceSheet,
  type Choice,
} from '../../../components/overlays/ChoiceSheet';
import { Banner } from '../../../components/states/Banner';
import { LoadingState } from '../../../components/states/LoadingState';
import { useDevice } from '../../../contexts/DeviceContext';
import { usePagePhoto } from '../../../hooks/editor/usePagePhoto';
import type { RecipeForm } from '../../../hooks/editor/useRecipeForm';
import { useKeepPhoto } from '../../../hooks/photos/useKeepPhoto';
import { usePhotoUri } from '../../../hooks/photos/usePhotoUri';
import { messageOf } from '../../../services/AppError';
import { CameraSheet } from '../../capture/CameraSheet';

interface Props {
  form: RecipeForm;
  recipeId: string;
  /** Further chips, shown beside the photo's own. */
  children: ReactNode;
}

export function PhotoField({ form, recipeId, children }: Props) {
  const { gallery } = useDevice();
  const [open, setOpen] = useState<'choices' | 'camera' | null>(null);
  const [photo, imageUrl] = useWatch({
    control: form.control,
    name: ['photoUrl', 'imageUrl'],
  });
  const uri = usePhotoUri(photo);
  const pagePhoto = usePagePhoto(recipeId, imageUrl);

  /** The cook's own choice also ends the wait for the page's picture. */
  const setPhoto = useCallback(
    (next: string | null) => {
      form.setValue('photoUrl', next, { shouldDirty: true });
      form.setValue('imageUrl', null);
    },
    [form],
  );

  useEffect(() => {
    if (pagePhoto.data) setPhoto(pagePhoto.data);
  }, [pagePhoto.data, setPhoto]);

  const keepPhoto = useKeepPhoto(setPhoto);
  const hasPhoto = Boolean(photo) || pagePhoto.isFetching;
  const choices: Choice[] = [
    { icon: Camera, title: 'Take a photo', onChoose: () => setOpen('camera') },
    {
      icon: Images,
      title: 'Choose from gallery',
      onChoose: () => keepPhoto.mutate(() => gallery.pickPhoto()),
    },
  ];
  if (hasPhoto)
    choices.push({
      icon: Trash,
      hue: 'danger',
      title: 'Remove photo',
      onChoose: () => setPhoto(null),
    });

  return (
    <View className="-my-1.5 gap-2">
      {hasPhoto && (
        <View className="aspect-[2] w-full overflow-hidden rounded-card bg-inset">
          {uri && (
            <Image
              aria-label="Recipe photo"
              source={{ uri }}
              style={StyleSheet.absoluteFill}
            />
          )}
          {!photo && <LoadingState label="Fetching the page’s photo…" />}
        </View>
      )}
      {pagePhoto.isError && !hasPhoto && (
        <Banner
          hue="warning"
          title="Couldn’t get the page’s photo"
          message={messageOf(pagePhoto.error)}
        >
          <Button
            variant="link"
            label="Try again"
            onPress={pagePhoto.refetch}
          />
          <Button
            variant="link"
            label="Go without"
            onPress={() => setPhoto(null)}
          />
        </Banner>
      )}
      {keepPhoto.error ? (
        <Banner
          title="Couldn’t use that photo"
          message={messageOf(keepPhoto.error)}
        />
      ) : null}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon={Camera}
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          onPress={() => setOpen('choices')}
        />
        {children}
      </View>
      <ChoiceSheet
        title="Recipe photo"
        choices={choices}
        visible={open === 'choices'}
        onClose={() => setOpen(null)}
      />
      {open === 'camera' && (
        <CameraSheet
          title="Recipe photo"
          onPhoto={taken => {
            setOpen(null);
            keepPhoto.mutate(() => taken);
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}

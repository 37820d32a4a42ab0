import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Chip } from '../../components/controls/Chip';
import { allChips, ChipField } from '../../components/fields/ChipField';
import { TextField } from '../../components/fields/TextField';
import { Banner } from '../../components/states/Banner';
import { useProfile } from '../../hooks/profile/useProfile';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { FormScreen } from './FormScreen';

const COMMON_DIETS = [
  'Vegetarian',
  'Vegan',
  'Pescatarian',
  'Gluten-free',
  'Dairy-free',
  'Halal',
];

export function FoodPreferencesScreen() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [dietText, setDietText] = useState(profile.diet ?? '');
  const [avoided, setAvoided] = useState({
    chips: profile.avoidFoods,
    typed: '',
  });
  const diet = dietText.trim() || null;
  const avoidFoods = allChips(avoided);

  return (
    <FormScreen
      title="Diet and foods to avoid"
      edited={
        diet !== profile.diet || avoidFoods.join() !== profile.avoidFoods.join()
      }
      saving={updateProfile}
      savedMessage="Preferences saved"
      onSave={() => updateProfile.mutate({ diet, avoidFoods })}
    >
      <Text tone="muted">
        Fridge recipes, menus and suggestions follow what you set here.
      </Text>
      <View className="gap-1">
        <TextField
          label="Diet"
          placeholder="Anything goes"
          value={dietText}
          onChangeText={setDietText}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {COMMON_DIETS.map(name => (
            <Chip
              key={name}
              label={name}
              selected={name === diet}
              onPress={() => setDietText(name === diet ? '' : name)}
            />
          ))}
        </View>
      </View>
      <ChipField
        label="Foods to avoid"
        placeholder="Such as nuts"
        value={avoided}
        onChange={setAvoided}
      />
      <Banner
        hue="warning"
        title="This is no allergy check"
        message="AI can get things wrong, so always read the ingredients yourself."
      />
    </FormScreen>
  );
}

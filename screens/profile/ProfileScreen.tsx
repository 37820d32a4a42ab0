import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Leaf from 'lucide-react-native/icons/leaf';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tags from 'lucide-react-native/icons/tags';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/fields/Field';
import { RowsCard } from '../../components/layout/Card';
import { TabHeader } from '../../components/layout/Headers';
import { LinkRow } from '../../components/layout/LinkRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { UnitSegments } from '../../components/recipe/UnitSegments';
import { useProfile } from '../../hooks/profile/useProfile';
import { useStack } from '../../navigation/types';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen() {
  const stack = useStack();
  const { diet, avoidFoods } = useProfile();
  const tastes = [diet, avoidFoods.length > 0 && `No ${avoidFoods.join(', ')}`];

  return (
    <Screen
      header={
        <TabHeader title="Profile">
          <Button
            compact
            label="Edit"
            aria-label="Edit profile"
            icon={Pencil}
            variant="tinted"
            onPress={() => stack.navigate('EditProfile')}
          />
        </TabHeader>
      }
    >
      <ScrollBody>
        <ProfileCard />
        <Section title="Cooking">
          <RowsCard>
            <LinkRow
              icon={Leaf}
              title="Diet and foods to avoid"
              detail={
                tastes.filter(Boolean).join(' · ') || 'For menus and ideas'
              }
              onPress={() => stack.navigate('FoodPreferences')}
            />
            <Field label="Show amounts" className="py-3.5">
              <UnitSegments />
            </Field>
          </RowsCard>
        </Section>
        <Section title="Your collection">
          <RowsCard>
            <LinkRow
              icon={Tags}
              title="Categories"
              onPress={() => stack.navigate('Categories')}
            />
            <LinkRow
              icon={Download}
              title="Import from another app"
              onPress={() => stack.navigate('Import')}
            />
            <LinkRow
              icon={Upload}
              title="Export everything"
              onPress={() => stack.navigate('Export')}
            />
          </RowsCard>
        </Section>
        <Section title="Account">
          <RowsCard>
            <LinkRow
              icon={RefreshCw}
              title="Sync"
              onPress={() => stack.navigate('SyncStatus')}
            />
            <LinkRow
              icon={KeyRound}
              title="Change password"
              onPress={() => stack.navigate('ChangePassword')}
            />
          </RowsCard>
        </Section>
        <View className="gap-3">
          <SignOutButton />
          <Button
            label="Delete my account and data"
            variant="dangerOutline"
            onPress={() => stack.navigate('DeleteAccount')}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}

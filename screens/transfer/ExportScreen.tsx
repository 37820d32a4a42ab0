import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { RowsCard } from '../../components/layout/Card';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Banner } from '../../components/states/Banner';
import { useRecipeCounts } from '../../hooks/recipes/useRecipeCounts';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useExport } from '../../hooks/transfer/useExport';
import { NamedRow } from './NamedRow';
import { TransferProblem } from './TransferProblem';

export function ExportScreen() {
  const { online, unsent, refused } = useSyncStatus();
  const {
    mutate: start,
    cancel,
    data: fileName,
    error,
    isPending,
  } = useExport();

  const footer = (
    <>
      <Button
        label="Export everything"
        icon={Share}
        disabled={!online}
        busy={isPending}
        busyLabel="Packing your recipes…"
        onPress={() => start()}
      />
      {isPending && (
        <Button label="Cancel" variant="outline" onPress={cancel} />
      )}
    </>
  );

  return (
    <Screen header={<BackHeader title="Export" />} footer={footer}>
      <ScrollBody>
        <TransferProblem title="Couldn’t export" error={error} />
        {fileName && (
          <Banner
            hue="success"
            icon={CircleCheck}
            title="Export made"
            message={`Check that ${fileName} is where you saved it. Ladlebook keeps no copy.`}
          />
        )}
        {unsent + refused > 0 && (
          <Banner
            hue="warning"
            title="Some changes are only on this phone"
            message="An export leaves them out until they have synced."
          />
        )}
        <Contents />
      </ScrollBody>
    </Screen>
  );
}

function Contents() {
  const { data: counts } = useRecipeCounts();
  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="headline">
          Your recipes are yours
        </Text>
        <Text>
          Save everything as one zip. Its recipes are in an open format that
          other apps read, and Ladlebook imports them back whole.
        </Text>
      </View>
      <RowsCard>
        <NamedRow
          icon={BookOpen}
          name={counts ? pluralize('recipe', counts.recipes, true) : 'Recipes'}
          detail="With tips, categories, ratings and favorites"
        />
        <NamedRow
          icon={Images}
          name="Photos and scanned notes"
          detail="At full size"
        />
        <NamedRow
          icon={CalendarDays}
          name="Menus"
          detail="With their shopping lists"
        />
        <NamedRow
          icon={UserRound}
          name="Your account"
          detail="Profile, friends and the comments that you wrote"
        />
      </RowsCard>
    </>
  );
}

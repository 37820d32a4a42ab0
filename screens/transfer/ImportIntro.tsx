import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { RowsCard } from '../../components/layout/Card';
import { IMPORT_SOURCES } from './importSources';
import { NamedRow } from './NamedRow';

export function ImportIntro() {
  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="headline">
          Bring your whole collection
        </Text>
        <Text>
          Export your recipes from the other app, then choose that file. Photos,
          categories, notes and ratings come along, and everything arrives
          private.
        </Text>
      </View>
      <RowsCard>
        {IMPORT_SOURCES.map(({ app, file }) => (
          <NamedRow key={app} name={app} detail={file} />
        ))}
      </RowsCard>
    </>
  );
}

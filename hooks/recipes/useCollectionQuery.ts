import { useNavigation, useRoute } from '@react-navigation/native';
import { useOwnQuery } from '../useOwnQuery';

const COVERED_WAIT_MS = 200;

/** A read of the whole collection. On a covered screen it waits, so that the screen in view shows a change first. */
export const useCollectionQuery: typeof useOwnQuery = (
  queryKey,
  read,
  options,
) => {
  const screen = useRoute().key;
  const navigation = useNavigation();

  async function readInTurn() {
    if (!navigation.isFocused()) {
      await new Promise<void>(resume => setTimeout(resume, COVERED_WAIT_MS));
    }
    return read();
  }

  return useOwnQuery([...queryKey, screen], readInTurn, options);
};

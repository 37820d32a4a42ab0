import { useIsFocused } from '@react-navigation/native';
import { useOnline } from '../sync/useOnline';

/**
 * Query options for what other cooks can change or hide at any moment: it is
 * fetched again whenever its screen comes into view, and forgotten with it.
 */
export function useSocialOptions(wanted = true) {
  const online = useOnline();
  const inView = useIsFocused();
  return { enabled: wanted && online && inView, gcTime: 0 };
}

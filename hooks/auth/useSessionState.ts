import { useSession } from '../../contexts/SessionContext';
import { useWatched } from '../useWatched';

export const useSessionState = () => useWatched(useSession().state);

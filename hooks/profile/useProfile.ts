import { useAccount } from '../../contexts/AccountContext';
import { useWatched } from '../useWatched';

export const useProfile = () => useWatched(useAccount().profile.current);

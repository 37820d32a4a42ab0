import { FRIDGE, type Fridge } from '../../services/ai/fridge';
import { useShelfRecord } from '../useShelf';

export const useFridge = () => useShelfRecord<Fridge>(FRIDGE.shelf, FRIDGE.id);

import {
  createContext,
  Fragment,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useProvided } from '../../contexts/useProvided';

interface TopLayerState {
  notices: ReactElement[];
  setNotices: Dispatch<SetStateAction<ReactElement[]>>;
  /** The ids of the page's layer and of each open modal's, from the bottom up. */
  layers: string[];
  setLayers: Dispatch<SetStateAction<string[]>>;
}

const TopLayerContext = createContext<TopLayerState | null>(null);
const useTopLayer = () => useProvided(TopLayerContext, 'No TopLayerProvider');

function join<Item>(setList: Dispatch<SetStateAction<Item[]>>, item: Item) {
  setList(list => [...list, item]);
  return () => setList(list => list.filter(other => other !== item));
}

export function TopLayerProvider({ children }: PropsWithChildren) {
  const [notices, setNotices] = useState<ReactElement[]>([]);
  const [layers, setLayers] = useState<string[]>([]);
  return (
    <TopLayerContext value={{ notices, setNotices, layers, setLayers }}>
      {children}
      <TopLayer />
    </TopLayerContext>
  );
}

/** A modal is a window over the whole app, so each has one of these. The newest shows the notices. */
export function TopLayer() {
  const id = useId();
  const { notices, layers, setLayers } = useTopLayer();
  useLayoutEffect(() => join(setLayers, id), [setLayers, id]);
  return layers.at(-1) === id ? notices : null;
}

/** Shows its children over every screen and sheet. They can't use the account's contexts. */
export function OnTop({ children }: PropsWithChildren) {
  const id = useId();
  const { setNotices } = useTopLayer();
  useLayoutEffect(
    () => join(setNotices, <Fragment key={id}>{children}</Fragment>),
    [setNotices, id, children],
  );
  return null;
}

import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useProvided } from '../contexts/useProvided';
import type { Device } from '../services/device/Device';
import { readAddLink } from './readAddLink';
import { useStack } from './types';

type Held = [link: string | null, setLink: (link: string | null) => void];

const SentLinkContext = createContext<Held | null>(null);

/** Holds a link sent to the app until a cook is signed in to open it. */
export function SentLinkProvider({
  links,
  children,
}: {
  links: Device['links'];
  children: ReactNode;
}) {
  const held = useState<string | null>(null);
  const [, setLink] = held;

  useEffect(() => {
    void links.initial().then(link => link && setLink(link));
    return links.watch(setLink);
  }, [links, setLink]);

  return <SentLinkContext value={held}>{children}</SentLinkContext>;
}

export function useOpenSentLinks() {
  const stack = useStack();
  const [link, setLink] = useProvided(SentLinkContext, 'No SentLinkProvider');

  useEffect(() => {
    if (!link) return;
    setLink(null);
    const url = readAddLink(link);
    if (url !== null) stack.push('FromLink', { url });
  }, [link, setLink, stack]);
}

import { parseAppLink, type AppLink } from '@hoa/contract';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { createObservable, type Observable } from '../observable';
import { useServices } from '../services';
import { useRequiredContext } from '../ui';

type LinkOfType<Type> = Extract<AppLink, { type: Type }>;
type PendingLinks = Observable<AppLink[]>;

const PendingLinksContext = createContext<PendingLinks | null>(null);

function usePendingLinks(): PendingLinks {
  return useRequiredContext(PendingLinksContext, 'AppLinkProvider');
}

/** Replaces only a link of the same type, so that an invitation outlasts a sign-in link. */
function addLink(pendingLinks: PendingLinks, link: AppLink | null): void {
  if (link !== null) {
    pendingLinks.setValue([...pendingLinks.getValue().filter(({ type }) => type !== link.type), link]);
  }
}

/** Holds each opened link until a mounted `useAppLink` consumes it, so a link survives a cold start or sign-in. */
export function AppLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const { links } = useServices();
  const [pendingLinks] = useState(() => createObservable<AppLink[]>([]));
  useEffect(() => links.subscribe((url) => addLink(pendingLinks, parseAppLink(url))), [links, pendingLinks]);
  return <PendingLinksContext value={pendingLinks}>{children}</PendingLinksContext>;
}

/** Returns a function that handles a link as if the user had opened it. */
export function useOpenAppLink(): (link: AppLink) => void {
  const pendingLinks = usePendingLinks();
  return useCallback((link) => addLink(pendingLinks, link), [pendingLinks]);
}

export function useHasPendingLink(type: AppLink['type']): boolean {
  const { subscribe, getValue } = usePendingLinks();
  return useSyncExternalStore(subscribe, () => getValue().some((link) => link.type === type));
}

/** Calls `onOpen` once for each opened link of `type`. */
export function useAppLink<Type extends AppLink['type']>(
  type: Type,
  onOpen: (link: LinkOfType<Type>) => void,
): void {
  const pendingLinks = usePendingLinks();
  const consumeLink = useEffectEvent(() => {
    const links = pendingLinks.getValue();
    const link = links.find((candidate): candidate is LinkOfType<Type> => candidate.type === type);
    if (link !== undefined) {
      pendingLinks.setValue(links.filter((candidate) => candidate !== link));
      onOpen(link);
    }
  });
  useEffect(() => {
    consumeLink();
    return pendingLinks.subscribe(() => consumeLink());
  }, [pendingLinks]);
}

import { parseAppLink, type AppLink } from '@hoa/contract';
import { createContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createObservable, type Observable } from '../observable';
import { useServices } from '../services';
import { useRequiredContext } from '../ui';

type LinkOfType<Type> = Extract<AppLink, { type: Type }>;

const PendingLinkContext = createContext<Observable<AppLink | null> | null>(null);

/** Holds the latest opened link until a mounted `useAppLink` takes it, so a link survives a cold start or sign-in. */
export function AppLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const { links } = useServices();
  const [pendingLink] = useState(() => createObservable<AppLink | null>(null));
  useEffect(() => links.subscribe((url) => pendingLink.setValue(parseAppLink(url))), [links, pendingLink]);
  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}

/** Returns a function that handles a link as if the user had opened it. */
export function useOpenAppLink(): (link: AppLink) => void {
  return useRequiredContext(PendingLinkContext, 'AppLinkProvider').setValue;
}

function isLinkOfType<Type>(link: AppLink | null, type: Type): link is LinkOfType<Type> {
  return link?.type === type;
}

/** Calls `onOpen` once for each opened link of `type`. */
export function useAppLink<Type extends AppLink['type']>(
  type: Type,
  onOpen: (link: LinkOfType<Type>) => void,
): void {
  const pendingLink = useRequiredContext(PendingLinkContext, 'AppLinkProvider');
  const takeLink = useEffectEvent(() => {
    const link = pendingLink.getValue();
    if (isLinkOfType(link, type)) {
      pendingLink.setValue(null);
      onOpen(link);
    }
  });
  useEffect(() => {
    takeLink();
    return pendingLink.subscribe(() => takeLink());
  }, [pendingLink]);
}

import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { useBackHandler } from '@/hooks/use-back-handler';

export type Route =
  | { name: 'home' }
  | { name: 'models' }
  | { name: 'thread'; conversationId: string }
  | { name: 'talk'; conversationId: string; modelId?: string };

export interface Navigation {
  route: Route;
  openRoute(route: Route): void;
  goBack(): void;
}

const HOME: Route = { name: 'home' };
/** Matches medley://listen, which the tile opens. */
const LISTEN_LINK = /\/listen\/?$/;

export function createNewChatRoute(): Route {
  return { name: 'talk', conversationId: randomUUID() };
}

/** Keeps the routes that are open above the home screen, and follows the tile's link. */
export function useNavigation(): Navigation {
  const [routes, setRoutes] = useState<Route[]>([]);
  const goBack = () => setRoutes((openRoutes) => openRoutes.slice(0, -1));
  useBackHandler(routes.length > 0, goBack);

  useEffect(() => {
    function followLink(url: string | null) {
      if (url && LISTEN_LINK.test(url)) setRoutes([createNewChatRoute()]);
    }
    void Linking.getInitialURL().then(followLink);
    const subscription = Linking.addEventListener('url', ({ url }) => followLink(url));
    return () => subscription.remove();
  }, []);

  return { route: routes.at(-1) ?? HOME, openRoute: (route) => setRoutes([...routes, route]), goBack };
}

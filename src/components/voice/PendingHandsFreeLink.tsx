import * as Linking from 'expo-linking';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppSelector } from '@/hooks/use-store';
import { openHandsFree } from '@/hooks/voice/use-hands-free';
import { selectIsSignedIn } from '@/state/session';

const LISTEN_LINK = /\/hands-free\?(?:.*&)?listen=1/;

/** Remembers a widget's link that arrives while nobody is signed in, and follows it after the sign-in. */
export function PendingHandsFreeLink() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const pathname = usePathname();
  const isPendingRef = useRef(!isSignedIn && LISTEN_LINK.test(Linking.getLinkingURL() ?? ''));

  useEffect(() => {
    if (isSignedIn) return;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (LISTEN_LINK.test(url)) isPendingRef.current = true;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  // Every sign-in ends on the chat list. An earlier navigation would be replaced by that one.
  useEffect(() => {
    if (!isSignedIn || pathname !== '/' || !isPendingRef.current) return;
    isPendingRef.current = false;
    openHandsFree();
  }, [isSignedIn, pathname]);

  return null;
}

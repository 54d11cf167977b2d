import { router } from 'expo-router';

import type { LibraryItem } from '@/services/api/generated';

export function openMedia(id: string) {
  router.navigate({ pathname: '/media/[id]', params: { id } });
}

export function openResult(id: string) {
  router.navigate({ pathname: '/results/[id]', params: { id } });
}

export function openLibraryItem({ id, type }: LibraryItem) {
  switch (type) {
    case 'image':
    case 'image_edit':
    case 'video':
    case 'music':
    case 'sfx':
      return openMedia(id);
    case 'analysis':
      return router.navigate({ pathname: '/analyses/[id]', params: { id } });
    default:
      return openResult(id);
  }
}

/** Shows the Create tab, and closes any screens above the tabs. */
export function openCreateTab() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/create');
}

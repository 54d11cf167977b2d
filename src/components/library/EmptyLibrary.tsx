import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/constants/icons';
import type { MediaKind } from '@/constants/media';
import { useAppDispatch } from '@/hooks/use-store';
import type { LibraryFilter } from '@/services/api/generated';
import { creationActions } from '@/state/create/slice';

/** kind is the form that would fill the filter. Text comes from Tools. */
const EMPTY_FILTERS: Record<LibraryFilter, { icon: IconName; kind?: MediaKind }> = {
  all: { icon: 'view-grid-outline', kind: 'image' },
  image: { icon: 'image-outline', kind: 'image' },
  video: { icon: 'movie-open-outline', kind: 'video' },
  audio: { icon: 'music-note', kind: 'music' },
  text: { icon: 'text-box-outline' },
};

export function EmptyLibrary({ filter }: { filter: LibraryFilter }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { icon, kind } = EMPTY_FILTERS[filter];

  function openSourceTab() {
    if (kind) dispatch(creationActions.kindSelected(kind));
    router.navigate(kind ? '/create' : '/tools');
  }

  return (
    <EmptyState
      icon={icon}
      title={t(`library.empty.${filter}`)}
      message={t(kind ? 'library.emptyMessage' : 'library.emptyTextMessage')}
      action={{ label: t(kind ? 'library.startCreating' : 'library.openTools'), onPress: openSourceTab }}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/services/photo-picker';

import { ActionSheet } from './ActionSheet';

interface PhotoSourceSheetProps {
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ onSelect, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('common.photo.add')}
      onClose={onClose}
      actions={[
        { title: t('common.photo.take'), icon: 'camera-outline', tint: 'blue', onPress: () => onSelect('camera') },
        { title: t('common.photo.choose'), icon: 'image-outline', tint: 'green', onPress: () => onSelect('library') },
      ]}
    />
  );
}

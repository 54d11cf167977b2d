import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '@/components/common/PhotoViewer';
import { StoredImage } from '@/components/common/StoredImage';
import { Touchable } from '@/components/common/Touchable';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

/** A photo that opens full screen. */
export function PhotoCard({ url, description }: { url: string; description: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('tools.analysis.viewPhoto')} onPress={() => setIsViewerOpen(true)}>
        <StoredImage url={url} accessibilityLabel="" style={styles.photo} />
      </Touchable>
      {isViewerOpen && <PhotoViewer url={url} label={description} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
}));

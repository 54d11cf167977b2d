import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionSheet } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { MAX_SCAN_PAGES } from '@/constants/tools';
import { useVision } from '@/hooks/tools/use-vision';
import { useDescribeFailure } from '@/hooks/use-failure';
import { useFeedback } from '@/hooks/use-feedback';
import { usePickPhotos } from '@/hooks/use-photos';
import { getFailureCode } from '@/services/api/failure';
import type { Photo } from '@/services/photo-picker';

import { ScanCamera } from './ScanCamera';

interface ScanButtonProps {
  isDisabled: boolean;
  onPhotos: (photos: Photo[]) => void;
  style: StyleProp<ViewStyle>;
}

/** Shows the price of a page, then takes pages with the camera or from the photo library. */
export function ScanButton({ isDisabled, onPhotos, style }: ScanButtonProps) {
  const { t } = useTranslation();
  const pickPhotos = usePickPhotos();
  const describeFailure = useDescribeFailure();
  const { showSnackbar } = useFeedback();
  const { pricesQuery, checkVisionAccess } = useVision();
  const [step, setStep] = useState<'source' | 'camera'>();
  const pageCredits = pricesQuery.data?.scanCredits ?? 0;
  const description = t('tools.scan.price', { price: t('common.credits', { count: pageCredits }) });

  async function openSources() {
    const { data, error } = pricesQuery.data ? pricesQuery : await pricesQuery.refetch();
    if (!data) {
      const isUnavailable = getFailureCode(error) === 'vision_required';
      showSnackbar({ message: isUnavailable ? t('chat.vision.unavailable') : describeFailure(error) });
    } else if (checkVisionAccess(data.scanCredits)) {
      setStep('source');
    }
  }

  return (
    <>
      <Button
        isCompact
        variant="outlined"
        icon="line-scan"
        label={t('tools.input.scan')}
        isDisabled={isDisabled}
        onPress={() => void openSources()}
        style={style}
      />
      {step === 'source' && (
        <ActionSheet
          title={t('tools.scan.title')}
          onClose={() => setStep(undefined)}
          actions={[
            {
              title: t('tools.scan.useCamera'),
              description,
              icon: 'camera-outline',
              tint: 'blue',
              opensStep: true,
              onPress: () => setStep('camera'),
            },
            {
              title: t('common.photo.choose'),
              description,
              icon: 'image-outline',
              tint: 'green',
              onPress: () => void pickPhotos('library', MAX_SCAN_PAGES).then(onPhotos),
            },
          ]}
        />
      )}
      {step === 'camera' && (
        <ScanCamera pageCredits={pageCredits} onPhotos={onPhotos} onClose={() => setStep(undefined)} />
      )}
    </>
  );
}

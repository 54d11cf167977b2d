import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CreditBalance } from '@/components/common/CreditBalance';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconBadge } from '@/components/common/IconBadge';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { ListSkeleton } from '@/components/common/Skeleton';
import { spacing } from '@/constants/tokens';
import { useAnalyzePhoto } from '@/hooks/tools/use-analyze-photo';
import { useVision } from '@/hooks/tools/use-vision';
import { useDescribeFailure } from '@/hooks/use-failure';
import { useIsOnline } from '@/hooks/use-online';
import { ApiFailure, getFailureCode } from '@/services/api/failure';

import { InputProgress } from '../input/InputStatus';
import { Notice } from '../Notice';
import { LabelList } from './LabelList';
import { PhotoCard } from './PhotoCard';

/** Takes or picks a photo, and shows it while it is analyzed. */
export function AnalyzeScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const describeFailure = useDescribeFailure();
  const { prices, pricesQuery } = useVision();
  const { photo, error, choosePhoto, retryAnalysis, discardPhoto } = useAnalyzePhoto();
  const header = (
    <StackHeader title={t('tools.analysis.title')}>
      <View style={styles.balance}>
        <CreditBalance />
      </View>
    </StackHeader>
  );

  if (photo) {
    const refusalReason = error instanceof ApiFailure && error.code === 'provider_refusal' ? error.message : '';
    return (
      <Screen header={header}>
        <ScrollContent>
          <PhotoCard url={photo.uri} description={t('tools.analysis.title')} />
          {error ? (
            <Notice isError icon="alert-circle-outline" message={`${describeFailure(error)} ${refusalReason}`.trim()}>
              <Button
                isCompact
                variant="outlined"
                label={t('common.retry')}
                isDisabled={!isOnline}
                onPress={retryAnalysis}
              />
              <Button isCompact variant="outlined" label={t('tools.analysis.chooseAnother')} onPress={discardPhoto} />
            </Notice>
          ) : (
            <>
              <InputProgress label={t('tools.analysis.analyzing')} />
              <ListSkeleton rowCount={4} />
            </>
          )}
        </ScrollContent>
      </Screen>
    );
  }
  if (!prices) {
    return (
      <Screen header={header}>
        {getFailureCode(pricesQuery.error) === 'vision_required' ? (
          <EmptyState
            icon="image-off-outline"
            title={t('tools.analysis.unavailable')}
            message={t('chat.vision.unavailable')}
          />
        ) : (
          <QueryFallback query={pricesQuery} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('tools.analysis.price', { price: t('common.credits', { count: prices.analysisCredits }) })}
          </AppText>
          <Button
            icon="camera-outline"
            label={t('common.photo.take')}
            isDisabled={!isOnline}
            onPress={() => void choosePhoto('camera')}
          />
          <Button
            variant="tonal"
            icon="image-outline"
            label={t('common.photo.choose')}
            isDisabled={!isOnline}
            onPress={() => void choosePhoto('library')}
          />
        </>
      }
    >
      <ScrollContent>
        <View style={styles.introduction}>
          <IconBadge icon="image-search-outline" />
          <AppText role="heading" variant="heading" align="center">
            {t('tools.analysis.heading')}
          </AppText>
        </View>
        <LabelList />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { paddingRight: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
});

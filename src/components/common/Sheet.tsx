import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/tokens';
import { useBackHandler } from '@/hooks/use-back-handler';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

const MAX_HEIGHT_RATIO = 0.88;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** For ListRows, which bring their own side padding. */
  isFullWidth?: boolean;
  /** Rendered outside the navigator: they can use `router`, but no navigation hook. */
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. Put text fields in a Dialog instead. */
export function Sheet({ title, onClose, isFullWidth, children }: SheetProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isRenderedRef = useRef(true);
  useBackHandler(true, onClose);

  useEffect(() => {
    const sheet = sheetRef.current;
    isRenderedRef.current = true;
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      isRenderedRef.current = false;
      sheet?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max((width - sizes.maxContentWidth) / 2, 0) }}
      // The closing animation ends after the owner has moved on, possibly to another sheet.
      onDismiss={() => isRenderedRef.current && onClose()}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}>
        <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <View style={!isFullWidth && styles.paddedContent}>{children}</View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  title: { paddingHorizontal: spacing.lg, marginBottom: spacing.sm },
  paddedContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

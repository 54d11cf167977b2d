import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { SetSnackbarOffsetContext } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { FeedbackContext, type ConfirmOptions, type Feedback, type SnackbarOptions } from '@/hooks/use-feedback';

const SNACKBAR_MS = 4000;
const ACTION_SNACKBAR_MS = 7000;

interface Confirmation extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
  /** Set while the dialog is closing. */
  answer?: boolean;
}

/** Shows the app's one snackbar and one confirmation dialog. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [snackbar, setSnackbar] = useState<SnackbarOptions & { id: number }>();
  const [snackbarOffset, setSnackbarOffset] = useState(0);
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [feedback] = useState<Feedback>({
    showSnackbar: (options) => setSnackbar((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 })),
    askConfirmation: (options) => new Promise((resolve) => setConfirmation({ ...options, resolve })),
  });
  useAnnouncement(snackbar?.message);

  function resolveConfirmation(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmation(undefined);
  }

  /** iOS cannot present a picker or another modal until this one is dismissed, so the caller resumes after that. */
  function answerConfirmation(isConfirmed: boolean) {
    if (Platform.OS === 'ios') setConfirmation((current) => current && { ...current, answer: isConfirmed });
    else resolveConfirmation(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <SetSnackbarOffsetContext value={setSnackbarOffset}>{children}</SetSnackbarOffsetContext>
      {confirmation && (
        <Dialog
          icon={confirmation.icon}
          title={confirmation.title}
          message={confirmation.message}
          isDestructive={confirmation.isDestructive}
          isVisible={confirmation.answer === undefined}
          onClose={() => answerConfirmation(false)}
          onDismissed={() => resolveConfirmation(confirmation.answer ?? false)}
        >
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            variant="outlined"
            onPress={() => answerConfirmation(false)}
          />
        </Dialog>
      )}
      {snackbar && (
        <View testID="snackbar-layer" style={[styles.snackbarLayer, { bottom: snackbarOffset }]}>
          <KeyboardStickyView style={styles.snackbarRow}>
            <Snackbar
              key={snackbar.id}
              visible
              action={snackbar.action}
              duration={snackbar.action ? ACTION_SNACKBAR_MS : SNACKBAR_MS}
              onDismiss={() => setSnackbar(undefined)}
              wrapperStyle={styles.snackbarWrapper}
              style={styles.snackbar}
            >
              {snackbar.message}
            </Snackbar>
          </KeyboardStickyView>
        </View>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  snackbarLayer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // On the web an animated view ignores box-none, so it is no taller than the snackbar.
  snackbarRow: { pointerEvents: 'box-none' },
  snackbarWrapper: { position: 'relative', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.control },
});

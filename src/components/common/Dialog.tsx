import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

const MAX_DIALOG_WIDTH = 400;

interface DialogProps {
  title: string;
  icon?: IconName;
  message?: string;
  isDestructive?: boolean;
  onClose: () => void;
  /** False starts the closing animation. On iOS, onDismissed is called when it has ended. */
  isVisible?: boolean;
  onDismissed?: () => void;
  /** Any fields, then the buttons. */
  children: ReactNode;
}

/** A centred dialog, open for as long as it is rendered. */
export function Dialog({
  title,
  icon,
  message,
  isDestructive,
  onClose,
  isVisible = true,
  onDismissed,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable role="button" aria-label={t('common.dismiss')} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {icon && <IconBadge icon={icon} isError={isDestructive} />}
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="onSurfaceVariant" align="center" style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
  dialog: {
    width: '88%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
}));

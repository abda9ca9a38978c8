import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radius, space } from '@/assets/theme';
import { AppText, Button, Column } from '@/components/atoms';
import { useCoversScreen } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';

import { InlineRefusal } from '../InlineRefusal';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Leave it out for a dialog that is mounted only while it is open. */
  isOpen?: boolean;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: Error | null;
};

/** Asks before a step that is hard to undo. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isOpen = true,
  destructive,
  busy,
  disabled,
  error = null,
}: Props): ReactNode {
  const colors = useColors();
  useCoversScreen(isOpen);

  return (
    <Portal>
      <Modal
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.card }]}
        dismissable={!busy}
        onDismiss={onCancel}
        overlayAccessibilityLabel="Dismiss"
        visible={isOpen}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          <AppText tone="quiet">{message}</AppText>
          <InlineRefusal error={error} />
          <Column gap="xs" style={styles.buttons}>
            <Button
              busy={busy}
              disabled={disabled}
              label={confirmLabel}
              onPress={onConfirm}
              variant={destructive ? 'danger' : 'filled'}
            />
            <Button disabled={busy} label={cancelLabel} onPress={onCancel} variant="text" />
          </Column>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, maxHeight: '100%', margin: space.xl, borderRadius: radius.sheet },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  buttons: { marginTop: space.sm },
});

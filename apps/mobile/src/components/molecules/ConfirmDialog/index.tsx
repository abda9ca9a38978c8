import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radius, space } from '@/assets/theme';
import { AppText, Button, Column } from '@/components/atoms';
import { useCoversScreen } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';

import { WriteButton, type WriteState } from '../WriteButton';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  /** The call that confirming makes, if it makes one. */
  write?: WriteState;
};

/** Asks before a step that is hard to undo. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  write,
}: Props): ReactNode {
  const colors = useColors();
  useCoversScreen();
  const confirm = {
    label: confirmLabel,
    onPress: onConfirm,
    variant: destructive ? 'danger' : 'filled',
  } as const;

  return (
    <Portal>
      <Modal
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.card }]}
        dismissable={!write?.isBusy}
        onDismiss={onCancel}
        overlayAccessibilityLabel="Dismiss"
        visible
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          <AppText tone="quiet">{message}</AppText>
          <Column gap="sm" style={styles.buttons}>
            {write ? <WriteButton {...confirm} write={write} /> : <Button {...confirm} />}
            <Button
              disabled={write?.isBusy}
              label={cancelLabel}
              onPress={onCancel}
              variant="text"
            />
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

import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/assets/theme';
import { AppText, Column, Entrance, IconButton, Row } from '@/components/atoms';
import { useCoversScreen } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';

const RISE = 64;

type Props = {
  title: string;
  /** Called by the close button, a tap outside and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls: the sheet's main button. */
  footer?: ReactNode;
  /** The children bring their own scrolling and margins. */
  holdsList?: boolean;
};

/** Open for as long as it is mounted. */
export function BottomSheet({ title, onClose, children, footer, holdsList }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scroll = useRef<ScrollView>(null);
  const ground = { backgroundColor: colors.card, paddingBottom: insets.bottom };
  useCoversScreen();

  // A sheet's field comes last, and iOS leaves it hidden when the keyboard shrinks the sheet.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => scroll.current?.scrollToEnd());
    return () => listener.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        {/* The modal fills this view, which ends where the keyboard begins. */}
        <View style={styles.layer}>
          <Modal
            contentContainerStyle={styles.fitted}
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={styles.placement}
            visible
          >
            <Entrance rise={RISE} style={[styles.fitted, styles.sheet, ground]}>
              <Row spread style={styles.header}>
                <AppText role="heading" variant="header">
                  {title}
                </AppText>
                <IconButton icon={X} label="Close" onPress={onClose} tone="quiet" />
              </Row>
              {holdsList ? (
                children
              ) : (
                <ScrollView
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  ref={scroll}
                >
                  <Column style={styles.section}>{children}</Column>
                </ScrollView>
              )}
              {footer !== undefined && (
                <Column style={[styles.section, styles.footer]}>{footer}</Column>
              )}
            </Entrance>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  placement: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.xl },
  fitted: { flexShrink: 1, maxHeight: '100%' },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: { paddingLeft: space.edge, paddingRight: space.sm, paddingVertical: space.sm },
  section: { paddingHorizontal: space.edge, paddingBottom: space.lg },
  footer: { paddingTop: space.sm },
});

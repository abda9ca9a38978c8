import { createContext, type ReactNode, use, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

type Props = { children: ReactNode };

const OverlayContext = createContext<(change: 1 | -1) => void>(() => undefined);

/** Draws sheets and dialogs over its children, and keeps a screen reader out of what they cover. */
export function OverlayHost({ children }: Props): ReactNode {
  const [openCount, changeCount] = useReducer((count, change: 1 | -1) => count + change, 0);

  return (
    <OverlayContext value={changeCount}>
      <Portal.Host>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
}

export function useCoversScreen(): void {
  const changeCount = use(OverlayContext);

  useEffect(() => {
    changeCount(1);
    return () => changeCount(-1);
  }, [changeCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

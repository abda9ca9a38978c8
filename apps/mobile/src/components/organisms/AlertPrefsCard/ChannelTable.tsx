import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, TIGHT_FONT_SCALE } from '@/assets/theme';
import { AppText, Row, Toggle } from '@/components/atoms';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import type { Prefs } from '@rigseat/domain';

type Props = { prefs: Prefs; isPushOff: boolean; onChange: (prefs: Prefs) => void };

const kinds = [
  { label: 'Shift reminders', push: 'reminderPush', email: 'reminderEmail' },
  { label: 'Open spots', push: 'openSpotPush', email: 'openSpotEmail' },
] as const;

export function ChannelTable({ prefs, isPushOff, onChange }: Props): ReactNode {
  const isOffline = useIsOffline();

  return (
    <View>
      <Row aria-hidden gap="xxs" style={styles.head}>
        {['Push', 'E-mail'].map((channel) => (
          <View key={channel} style={styles.cell}>
            <AppText maxFontSizeMultiplier={TIGHT_FONT_SCALE} tone="quiet" variant="caption">
              {channel}
            </AppText>
          </View>
        ))}
      </Row>
      {kinds.map(({ label, push, email }) => (
        <Row gap="xxs" key={label} style={styles.row} wrap>
          <AppText style={styles.label} variant="label">
            {label}
          </AppText>
          <Row gap="xxs">
            <View style={styles.cell}>
              <Toggle
                disabled={isOffline || isPushOff}
                label={`${label} by push`}
                onChange={(isOn) => onChange({ ...prefs, [push]: isOn })}
                value={prefs[push] && !isPushOff}
              />
            </View>
            <View style={styles.cell}>
              <Toggle
                disabled={isOffline}
                label={`${label} by e-mail`}
                onChange={(isOn) => onChange({ ...prefs, [email]: isOn })}
                value={prefs[email]}
              />
            </View>
          </Row>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'flex-end' },
  row: { minHeight: size.target, alignContent: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  // The widest switch, that of iOS 26, takes 63 points.
  cell: { width: 64, flexDirection: 'row', justifyContent: 'center' },
});

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { space } from '@/assets/theme';
import { Card } from '@/components/atoms';
import { LinkRow, QueryFallback, SectionHeading, SegmentedControl } from '@/components/molecules';
import {
  AlertPrefsCard,
  CertificationsCard,
  MemberCard,
  SignOutCard,
} from '@/components/organisms';
import { ScrollBody, TabScreen } from '@/components/templates';
import { useThemeName } from '@/context/ThemeContext';
import { useCertifications } from '@/hooks/settings/useCertifications';
import { usePrefs } from '@/hooks/settings/usePrefs';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useStoreDispatch } from '@/store';
import { themeChosen } from '@/store/slices/preferences';

const themes = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

export function SettingsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const themeName = useThemeName();
  const prefs = usePrefs().query;
  const certifications = useCertifications();
  const refreshControl = usePullToRefresh(() =>
    Promise.all([prefs.refetch(), certifications.refetch()]),
  );

  return (
    <TabScreen query={prefs} title="Settings">
      <ScrollBody contentContainerStyle={styles.content} refreshControl={refreshControl}>
        <MemberCard />

        <SectionHeading title="Alerts" />
        <AlertPrefsCard />

        <SectionHeading title="Certifications" />
        {certifications.data ? (
          <CertificationsCard {...certifications.data} />
        ) : (
          <QueryFallback query={certifications} skeletonHeights={[130]} />
        )}

        <SectionHeading title="Schedule" />
        <Card gap="sm">
          <LinkRow
            icon={CalendarOff}
            onPress={() => navigation.navigate('TimeAway')}
            subtitle="When you aren't free"
            title="Time away"
          />
          <Divider bold />
          <LinkRow
            icon={CalendarSync}
            onPress={() => navigation.navigate('CalendarSubscription')}
            subtitle="Your shifts in your own calendar"
            title="Calendar subscription"
          />
        </Card>

        <SectionHeading title="Appearance" />
        <SegmentedControl
          label="Appearance"
          onChange={(theme) => dispatch(themeChosen(theme))}
          options={themes}
          value={themeName}
        />

        <SignOutCard />
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs },
});

import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import { AccountActions } from '@/app/profile/AccountActions';
import { NotificationSettings } from '@/app/profile/NotificationSettings';
import { ProfileHeader, ProfileHeaderFallback } from '@/app/profile/ProfileHeader';
import { ProfileSkeleton } from '@/app/profile/ProfileSkeleton';
import { SavedCoursesSection } from '@/app/profile/SavedCoursesSection';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';

const DESTINATIONS = [
  { screen: 'MyListings', label: 'My listings', icon: 'albums-outline' },
  { screen: 'SavedBooks', label: 'Saved books', icon: 'heart-outline' },
  { screen: 'BlockedUsers', label: 'Blocked users', icon: 'ban-outline' },
] as const;

export function ProfileScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const user = me.data;

  return (
    <Screen background="headerBackground" statusBarStyle="light">
      <ScrollView bounces={false} style={styles.scroll}>
        {user ? <ProfileHeader user={user} /> : <ProfileHeaderFallback />}
        {user && <OfflineBanner message="Offline – changes need a connection" />}
        <View style={styles.sections}>
          {user ? (
            <>
              <SavedCoursesSection />
              <ListGroup>
                {DESTINATIONS.map(({ screen, ...row }) => (
                  <ListRow
                    key={screen}
                    {...row}
                    hasChevron
                    onPress={() => navigation.navigate(screen)}
                  />
                ))}
              </ListGroup>
              <NotificationSettings user={user} />
            </>
          ) : (
            <QueryFallback query={me} skeleton={<ProfileSkeleton />} />
          )}
          <AccountActions />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroll: { backgroundColor: colors.background },
  sections: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.lg },
}));

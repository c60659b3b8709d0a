import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditNameSheet } from '@/app/profile/EditNameSheet';
import { ListingCountBar } from '@/app/profile/ListingCountBar';
import { Avatar } from '@/components/ui/Avatar';
import { BrandHeader } from '@/components/ui/BrandHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { User } from '@/lib/api/types';

const AVATAR_SIZE = 64;

export function ProfileHeader({ user }: { user: User }) {
  const [isEditing, setIsEditing] = useState(false);

  return (
    <BrandHeader style={styles.header}>
      <View style={styles.identity}>
        <Avatar name={user.displayName} size={AVATAR_SIZE} />
        <View style={styles.names}>
          <Text role="heading" variant="heading" color="onHeader" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text
            variant="footnote"
            color="onHeaderSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          label="Edit name"
          variant="header"
          onPress={() => setIsEditing(true)}
        />
      </View>
      <ListingCountBar />
      <EditNameSheet
        isOpen={isEditing}
        displayName={user.displayName}
        onClose={() => setIsEditing(false)}
      />
    </BrandHeader>
  );
}

/** Has the height of `ProfileHeader`, so that nothing moves when the user loads. */
export function ProfileHeaderFallback() {
  return (
    <BrandHeader style={styles.header}>
      <View style={styles.identity}>
        <Text role="heading" variant="title" color="onHeader">
          Profile
        </Text>
      </View>
      <ListingCountBar />
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  identity: { minHeight: AVATAR_SIZE, flexDirection: 'row', alignItems: 'center', gap: 14 },
  names: { flex: 1 },
});

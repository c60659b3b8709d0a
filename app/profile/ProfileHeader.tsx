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

export function ProfileHeader({ user }: { user: User }) {
  const [isEditing, setIsEditing] = useState(false);

  return (
    <BrandHeader style={styles.header}>
      <View style={styles.identity}>
        <Avatar name={user.displayName} size={64} />
        <View style={styles.names}>
          <Text role="heading" variant="heading" color="onHeader" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="footnote" color="onHeaderSecondary" numberOfLines={2}>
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

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  names: { flex: 1 },
});

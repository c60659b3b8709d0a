import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Avatar } from '@/components/ui/Avatar';
import { BrandHeader } from '@/components/ui/BrandHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import type { Conversation } from '@/lib/api/types';

export function ConversationHeader({ conversation }: { conversation?: Conversation }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A block evicts the conversation before the menu reports it, so the menu keeps its own copy.
  const [menuConversation, setMenuConversation] = useState<Conversation>();
  const hasAccount = conversation !== undefined && conversation.sendRestriction !== 'user_deleted';

  function openMenu() {
    setMenuConversation(conversation);
    setIsMenuOpen(true);
  }

  return (
    <BrandHeader style={styles.header}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          color="onHeader"
          icon="chevron-back"
          label="Back"
          onPress={navigation.goBack}
        />
        {hasAccount && <Avatar name={conversation.otherUser.displayName} size={38} />}
        <Text
          role="heading"
          variant="subheading"
          color="onHeader"
          numberOfLines={1}
          style={styles.name}
        >
          {conversation?.otherUser.displayName ?? 'Conversation'}
        </Text>
        {hasAccount && (
          <IconButton
            variant="plain"
            color="onHeader"
            icon="ellipsis-horizontal"
            label="Report or block"
            onPress={openMenu}
          />
        )}
      </View>
      {menuConversation && (
        <SafetyMenu
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          user={menuConversation.otherUser}
          listingId={getReportableListingId(menuConversation, userId)}
          onBlocked={() => navigation.dispatch(StackActions.popToTop())}
        />
      )}
    </BrandHeader>
  );
}

function getReportableListingId({ buyerId, listingId, listing }: Conversation, userId: string) {
  return buyerId === userId && listing.status !== 'removed' ? listingId : undefined;
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  name: { flex: 1, marginLeft: 10 },
});

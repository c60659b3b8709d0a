import { SavedBooksScreen } from '@/app/browse/SavedBooksScreen';
import { SellerScreen } from '@/app/browse/SellerScreen';
import { ConversationScreen } from '@/app/chat/ConversationScreen';
import { ListingScreen } from '@/app/listing/ListingScreen';
import { MyListingsScreen } from '@/app/listing/MyListingsScreen';
import { NavigationRoot, RootStack } from '@/app/navigation/NavigationRoot';
import { TabNavigator } from '@/app/navigation/TabNavigator';
import { useContentTarget } from '@/app/navigation/useContentTarget';
import { NotificationEffects } from '@/app/notifications/NotificationEffects';
import { BlockedUsersScreen } from '@/app/profile/BlockedUsersScreen';
import { DeleteAccountScreen } from '@/app/profile/DeleteAccountScreen';
import { EditListingScreen } from '@/app/sell/EditListingScreen';
import { usePhotoRecovery } from '@/app/sell/usePhotoRecovery';
import { AccountProvider } from '@/context/AccountContext';
import { ChatProvider } from '@/context/ChatContext';
import { NotificationProvider } from '@/context/NotificationContext';
import { SocketProvider } from '@/context/SocketContext';
import { useListingSync } from '@/hooks/useListingSync';
import type { Account } from '@/services/SessionStore';

export function SignedInApp({ account }: { account: Account }) {
  return (
    <AccountProvider account={account}>
      <SocketProvider>
        <ChatProvider>
          <NotificationProvider>
            <NavigationRoot effects={<SignedInEffects />}>
              <RootStack.Screen name="Tabs" component={TabNavigator} />
              <RootStack.Screen name="Listing" component={ListingScreen} />
              <RootStack.Screen name="EditListing" component={EditListingScreen} />
              <RootStack.Screen name="MyListings" component={MyListingsScreen} />
              <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
              <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
              <RootStack.Screen name="SavedBooks" component={SavedBooksScreen} />
              <RootStack.Screen name="Seller" component={SellerScreen} />
              <RootStack.Screen
                name="Conversation"
                component={ConversationScreen}
                getId={({ params }) => params.conversationId}
              />
            </NavigationRoot>
          </NotificationProvider>
        </ChatProvider>
      </SocketProvider>
    </AccountProvider>
  );
}

function SignedInEffects() {
  useListingSync();
  useContentTarget();
  usePhotoRecovery();
  return <NotificationEffects />;
}

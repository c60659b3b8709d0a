import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  /** `course` selects that course's filter. */
  Browse: { course?: string } | undefined;
  /** `recoveredPhotoUris` were picked before Android killed the app. */
  Sell: { recoveredPhotoUris?: string[] } | undefined;
  Messages: undefined;
  Profile: undefined;
};

export type CompletedAuthStep = 'activation' | 'passwordReset';

export type RootParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { email?: string; completedStep?: CompletedAuthStep } | undefined;
  ForgotPassword: { email?: string } | undefined;
  CheckInbox: { email: string; purpose: 'activation' | 'passwordReset' };
  Activate: { token: string };
  ResetPassword: { token: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `isJustPublished` offers "List another". */
  Listing: { listingId: string; isJustPublished?: boolean };
  EditListing: { listingId: string };
  MyListings: undefined;
  SavedBooks: undefined;
  Seller: { userId: string };
  Conversation: { conversationId: string };
  BlockedUsers: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends AppParamList {}
  }
}

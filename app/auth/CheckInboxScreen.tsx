import { AuthStatusLayout } from '@/app/auth/AuthStatusLayout';
import { ResendButton } from '@/app/auth/ResendButton';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function CheckInboxScreen({ navigation, route }: ScreenProps<'CheckInbox'>) {
  const { email, purpose } = route.params;
  const address = (
    <Text weight="bold" color="textSecondary">
      {email}
    </Text>
  );

  return (
    <AuthStatusLayout
      icon="mail-unread-outline"
      title="Check your inbox"
      message={
        purpose === 'activation' ? (
          <>We sent a link to {address}. Open it on this phone within 24 hours.</>
        ) : (
          <>
            If {address} has an account, we sent it a link. Open it on this phone to choose a new
            password.
          </>
        )
      }
    >
      <ResendButton request={route.params} isJustSent />
      <Button label="Use a different address" variant="ghost" onPress={navigation.goBack} />
    </AuthStatusLayout>
  );
}

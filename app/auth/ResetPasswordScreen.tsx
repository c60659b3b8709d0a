import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function ResetPasswordScreen() {
  return (
    <Screen>
      <Text role="heading">ResetPassword</Text>
    </Screen>
  );
}

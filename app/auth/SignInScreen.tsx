import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function SignInScreen() {
  return (
    <Screen>
      <Text role="heading">SignIn</Text>
    </Screen>
  );
}

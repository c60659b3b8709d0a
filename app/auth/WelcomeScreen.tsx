import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function WelcomeScreen() {
  return (
    <Screen>
      <Text role="heading">Welcome</Text>
    </Screen>
  );
}

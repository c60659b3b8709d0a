import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function ProfileScreen() {
  return (
    <Screen>
      <Text role="heading">Profile</Text>
    </Screen>
  );
}

import { ScrollView, StyleSheet, View } from 'react-native';

import { WelcomeHero } from '@/app/auth/WelcomeHero';
import type { ScreenProps } from '@/app/navigation/routes';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  return (
    <Screen edges={['bottom']} statusBarStyle="light">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={styles.pitch}>
          <Text role="heading" variant="title" align="center">
            Your textbooks are already on campus
          </Text>
          <Text color="textSecondary" align="center">
            Buy and sell with students at your university. No&nbsp;fees, no shipping. Just meet and
            pay cash.
          </Text>
        </View>
      </ScrollView>
      <BottomBar hasDivider={false} style={styles.actions}>
        <Button label="Sign up" onPress={() => navigation.navigate('SignUp')} />
        <Button label="Sign in" variant="outline" onPress={() => navigation.navigate('SignIn')} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  pitch: {
    gap: 10,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  actions: { gap: spacing.md },
});

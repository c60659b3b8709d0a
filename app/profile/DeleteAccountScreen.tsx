import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SubmitError } from '@/components/ui/SubmitError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useDeleteAccount } from '@/hooks/useSignOut';
import { getErrorMessage } from '@/lib/api/errorMessages';

const CONFIRMATION_TEXT = 'DELETE';

const CONSEQUENCES: { icon: IconName; text: string }[] = [
  { icon: 'albums-outline', text: 'Your listings and their photos are deleted.' },
  { icon: 'chatbubbles-outline', text: 'Your messages stay, shown as “Deleted user”.' },
  { icon: 'document-outline', text: 'Your draft and unsent messages are erased.' },
  { icon: 'notifications-off-outline', text: 'You are signed out on every phone.' },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const [confirmation, setConfirmation] = useState('');
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();

  function submitDeletion() {
    Keyboard.dismiss();
    deleteAccount();
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" onBack={navigation.goBack} />
      <OfflineBanner message="Offline – connect to delete your account" />
      <FormScrollView
        footer={
          <>
            {error && <SubmitError message={getErrorMessage(error)} />}
            <Button
              variant="danger"
              label="Delete account"
              isDisabled={confirmation.trim() !== CONFIRMATION_TEXT}
              isLoading={isPending}
              onPress={submitDeletion}
            />
          </>
        }
      >
        <Text role="heading" variant="title">
          This can’t be undone
        </Text>
        <Card style={styles.consequences}>
          {CONSEQUENCES.map(({ icon, text }) => (
            <View key={text} style={styles.consequence}>
              <Icon name={icon} color="danger" />
              <Text variant="bodySmall" color="textSecondary" style={styles.text}>
                {text}
              </Text>
            </View>
          ))}
        </Card>
        <TextField
          label={`Type ${CONFIRMATION_TEXT} to confirm`}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: spacing.lg },
  consequence: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

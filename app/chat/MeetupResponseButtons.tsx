import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useRespondToMeetup } from '@/hooks/useMessages';

const RESPONSES = [
  { meetupState: 'declined', label: 'Decline', variant: 'outline' },
  { meetupState: 'accepted', label: 'Accept', variant: 'primary' },
] as const;

export function MeetupResponseButtons({ messageId }: { messageId: string }) {
  const { mutate, isPending, variables } = useRespondToMeetup(messageId);

  return (
    <View style={styles.row}>
      {RESPONSES.map(({ meetupState, label, variant }) => (
        <Button
          key={meetupState}
          size="small"
          label={label}
          variant={variant}
          isLoading={isPending && variables === meetupState}
          isDisabled={isPending}
          onPress={() => mutate(meetupState)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

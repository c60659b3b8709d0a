import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function FieldHint({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color="primary" />
      <Text variant="footnote" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { checkPasswordRules } from '@/lib/validation/account';

const RULE_STYLES = {
  untested: { icon: 'ellipse-outline', iconColor: 'textMuted', color: 'textMuted', prefix: 'Rule' },
  met: { icon: 'checkmark-circle', iconColor: 'primary', color: 'textSecondary', prefix: 'Met' },
  unmet: { icon: 'close-circle', iconColor: 'danger', color: 'danger', prefix: 'Not met' },
} as const;

export function PasswordRuleList({ password, email }: { password: string; email?: string }) {
  return (
    <View role="list" aria-label="Rules to meet" style={styles.list}>
      {checkPasswordRules(password, email).map(({ label, isMet }) => {
        const result = isMet ? 'met' : 'unmet';
        const { icon, iconColor, color, prefix } = RULE_STYLES[password ? result : 'untested'];
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={`${prefix}: ${label}`}
            style={styles.rule}
          >
            <Icon name={icon} size={16} color={iconColor} />
            <Text variant="footnote" color={color} style={styles.label}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, paddingTop: 2 },
  rule: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});

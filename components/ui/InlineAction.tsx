import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { type ColorToken, sizes } from '@/constants/theme';

export interface InlineActionProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorToken;
  /** For an action that has the colour of the text around it. */
  isUnderlined?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text button without horizontal padding, so that it aligns with the text around it. */
export function InlineAction({
  label,
  onPress,
  icon,
  color = 'primary',
  isUnderlined,
  'aria-label': ariaLabel = label,
  style,
}: InlineActionProps) {
  return (
    <PressableScale aria-label={ariaLabel} onPress={() => onPress()} style={[styles.action, style]}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text
        variant="label"
        weight="bold"
        color={color}
        style={[styles.label, isUnderlined && styles.underlined]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});

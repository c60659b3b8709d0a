import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  isDashed?: boolean;
  /** Shows a cross and labels the chip "Remove <label>"; `onPress` performs the removal. */
  isRemovable?: boolean;
  isDisabled?: boolean;
  /** Defaults to `radio` for a chip that has `isSelected` and is not removable, else `button`. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

/** The touch target extends 4 points above and below the pill, so wrapped rows need no row gap. */
export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isDashed,
  isRemovable,
  isDisabled,
  role = isSelected === undefined || isRemovable ? 'button' : 'radio',
  'aria-label': ariaLabel = isRemovable ? `Remove ${label}` : label,
}: ChipProps) {
  const styles = useStyles();
  const unselectedColor = isDashed ? 'primary' : 'textSecondary';
  const color = isSelected ? 'onPrimary' : unselectedColor;

  return (
    <PressableScale
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isDashed && styles.dashed, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="label"
          weight={isSelected ? 'bold' : 'semibold'}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={15} color={color} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dashed: { borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: 'transparent' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));

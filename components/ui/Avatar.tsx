import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  // Spreading splits by code point, so a surrogate pair stays whole.
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Hidden from screen readers: the name is always shown beside it. */
export function Avatar({ name, size = 44 }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        weight="bold"
        color="onHeader"
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.avatar,
  },
}));

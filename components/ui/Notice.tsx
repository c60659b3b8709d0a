import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { InlineAction, type InlineActionProps } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTheme } from '@/components/ui/useTheme';
import { type ColorToken, radii, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

type NoticeTone = 'info' | 'warning' | 'error';

const TONE_STYLES: Record<NoticeTone, { fill: ColorToken; content: ColorToken; icon: IconName }> = {
  info: { fill: 'tint', content: 'onTint', icon: 'information-circle' },
  warning: { fill: 'warning', content: 'onWarning', icon: 'warning' },
  error: { fill: 'dangerTint', content: 'danger', icon: 'alert-circle' },
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Pick<InlineActionProps, 'label' | 'onPress'>;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, title, tone = 'info', icon, action, style }: NoticeProps) {
  const { colors } = useTheme();
  const { fill, content, icon: toneIcon } = TONE_STYLES[tone];
  const isError = tone === 'error';
  const isActionBelow = useIsTextLarge() || title !== undefined;
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon ?? toneIcon} size={18} color={content} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodySmall" weight="bold" color={content}>
            {title}
          </Text>
        ) : null}
        <Text
          role={isError ? 'alert' : undefined}
          variant={tone === 'info' || title ? 'footnote' : 'label'}
          color={content}
        >
          {message}
        </Text>
        {action && isActionBelow && (
          <InlineAction {...action} color={content} isUnderlined style={styles.actionBelow} />
        )}
      </View>
      {action && !isActionBelow && (
        <InlineAction {...action} color={content} style={styles.actionBeside} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  texts: { flex: 1 },
  actionBelow: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
  actionBeside: { maxWidth: '40%', marginVertical: -spacing.md },
});

import { Icon } from '@/components/ui/Icon';
import { ListRowContent, type ListRowContentProps } from '@/components/ui/ListRowContent';
import { PressableScale } from '@/components/ui/PressableScale';

interface ListRowProps extends ListRowContentProps {
  onPress(): void;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({ onPress, hasChevron, isDisabled, trailing, ...content }: ListRowProps) {
  return (
    <PressableScale
      aria-label={content.label}
      accessibilityHint={content.description}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <ListRowContent
        {...content}
        trailing={
          <>
            {trailing}
            {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
          </>
        }
      />
    </PressableScale>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface AuthStatusLayoutProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  /** The screen's actions. */
  children?: ReactNode;
}

export function AuthStatusLayout({ children, ...status }: AuthStatusLayoutProps) {
  const navigation = useNavigation();
  useAnnouncement(status.title);

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <FullHeightScrollView>
        <EmptyState {...status} />
        <BottomBar hasDivider={false}>{children}</BottomBar>
      </FullHeightScrollView>
    </Screen>
  );
}

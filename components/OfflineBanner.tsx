import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineBanner({ message = 'Offline – showing saved results' }) {
  return useIsOnline() ? null : <Banner message={message} />;
}

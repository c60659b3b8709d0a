import * as Linking from 'expo-linking';

import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/context/ServicesContext';
import { useCampusConfig } from '@/hooks/useCampusConfig';
import { getCodeMessage } from '@/lib/api/errorMessages';

export function useLegalLinks() {
  const { config } = useServices();
  const { showToast } = useToast();
  const supportEmail = useCampusConfig().data?.supportEmail;

  function openPage(path: string) {
    const url = `${config.apiUrl}${path}`;
    Linking.openURL(url).catch(() => showToast(`Open ${url} in a browser.`, { tone: 'info' }));
  }

  function contactSupport() {
    if (supportEmail === undefined) {
      showToast(getCodeMessage('unreachable'), { tone: 'error' });
      return;
    }
    // Rejects on a phone without a mail app.
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showToast(`Write to ${supportEmail}.`, { tone: 'info' }),
    );
  }

  return {
    supportEmail,
    contactSupport,
    openTerms: () => openPage('/terms'),
    openPrivacy: () => openPage('/privacy'),
  };
}

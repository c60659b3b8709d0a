import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLegalLinks } from '@/hooks/useLegalLinks';

const LINK_PROPS = { role: 'link', variant: 'caption', weight: 'bold', color: 'primary' } as const;

export function LegalConsent() {
  const { openTerms, openPrivacy } = useLegalLinks();
  return (
    <Text variant="caption" color="textMuted" align="center" style={styles.consent}>
      By signing up you accept the{' '}
      <Text {...LINK_PROPS} onPress={openTerms}>
        Terms
      </Text>{' '}
      and{' '}
      <Text {...LINK_PROPS} onPress={openPrivacy}>
        Privacy notice
      </Text>
      .
    </Text>
  );
}

const styles = StyleSheet.create({ consent: { marginTop: 'auto' } });

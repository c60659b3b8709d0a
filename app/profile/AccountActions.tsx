import { useNavigation } from '@react-navigation/native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLegalLinks } from '@/hooks/useLegalLinks';
import { useSignOut } from '@/hooks/useSignOut';

const EXTERNAL_ICON = <Icon name="open-outline" size={17} color="textMuted" />;

/** Needs no server data, so signing out also works while the profile fails to load. */
export function AccountActions() {
  const navigation = useNavigation();
  const { openTerms, openPrivacy, contactSupport, supportEmail } = useLegalLinks();
  const { requestSignOut, isSigningOut, confirmDialogProps } = useSignOut();

  return (
    <>
      <ListGroup>
        <ListRow
          label="Terms"
          icon="document-text-outline"
          trailing={EXTERNAL_ICON}
          onPress={openTerms}
        />
        <ListRow
          label="Privacy"
          icon="shield-checkmark-outline"
          trailing={EXTERNAL_ICON}
          onPress={openPrivacy}
        />
        <ListRow
          label="Contact support"
          description={supportEmail}
          icon="help-buoy-outline"
          trailing={EXTERNAL_ICON}
          onPress={contactSupport}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          label="Sign out"
          icon="log-out-outline"
          isDisabled={isSigningOut}
          onPress={requestSignOut}
        />
        <ListRow
          label="Delete account"
          icon="trash-outline"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ConfirmDialog {...confirmDialogProps} />
    </>
  );
}

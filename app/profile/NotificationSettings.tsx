import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useUpdateMe } from '@/hooks/useMe';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import type { User } from '@/lib/api/types';

interface Setting {
  field: 'notifyMessages' | 'notifyCourseAlerts' | 'notifyPriceDrops';
  label: string;
  icon: IconName;
}

const SETTINGS: Setting[] = [
  { field: 'notifyMessages', label: 'Message notifications', icon: 'chatbubble-outline' },
  { field: 'notifyCourseAlerts', label: 'Course alerts', icon: 'notifications-outline' },
  { field: 'notifyPriceDrops', label: 'Price drops', icon: 'pricetag-outline' },
];

export function NotificationSettings({ user }: { user: User }) {
  const { openSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <>
      {(permission === 'denied' || permission === 'undetermined') && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message="Notifications are off on this phone."
          action={
            permission === 'denied'
              ? { label: 'Open Settings', onPress: openSettings }
              : { label: 'Turn on', onPress: requestPermission }
          }
        />
      )}
      <ListGroup>
        {SETTINGS.map((setting) => (
          <SettingRow key={setting.field} {...setting} savedValue={user[setting.field]} />
        ))}
      </ListGroup>
    </>
  );
}

/** Shows the requested value while it is being saved, so a failure returns to `savedValue`. */
function SettingRow({ field, savedValue, ...row }: Setting & { savedValue: boolean }) {
  const showErrorToast = useErrorToast();
  const { mutate, isPending, variables } = useUpdateMe();

  return (
    <SwitchRow
      {...row}
      value={isPending ? Boolean(variables[field]) : savedValue}
      onChange={(value) => mutate({ [field]: value }, { onError: showErrorToast })}
    />
  );
}

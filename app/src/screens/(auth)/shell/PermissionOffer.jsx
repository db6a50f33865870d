import { Button } from '../../../components/atoms';
import { Notice } from '../../../components/molecules';
import { askPermission, usePermission } from '../../../notifications/permission';
import { usePreferences } from '../../../sync/preferences';

/** Says why we want to notify, before the system asks. */
export function PermissionOffer() {
  const hasDeclined = usePreferences((preferences) => preferences.hasDeclinedNotifications);
  if (usePermission() !== 'unasked' || hasDeclined) return null;
  return (
    <Notice
      tone="primary"
      icon="notifications"
      text="Hear of a deleted bill or a discount request at once, even while Tillsight is behind another app."
    >
      <Button
        kind="plain"
        label="Not now"
        onPress={() => usePreferences.setState({ hasDeclinedNotifications: true })}
      />
      <Button label="Allow notifications" onPress={askPermission} />
    </Notice>
  );
}

// The header's two ways to another restaurant.
import { counted } from '@tillsight/core/text';
import { Button } from '../../../../components/atoms';
import { HeaderButton, OptionDialog } from '../../../../components/molecules';
import { totalUnread, useInbox } from '../../../../sync/useLive';
import { useDialog } from '../../../../utils/useDialog';
import { openRestaurant } from '../../navigation';
import { useRestaurant } from '../context';

const optionOf = ({ id, name, unreadAlerts }) => ({
  value: id,
  label: name,
  icon: 'storefront-outline',
  detail: unreadAlerts ? counted(unreadAlerts, 'unread alert') : undefined,
});

/** Counts every restaurant's unread alerts, and asks which to open only when several have some. */
export function Bell() {
  const { id } = useRestaurant();
  const withUnread = (useInbox() ?? []).filter(({ unreadAlerts }) => unreadAlerts > 0);
  const openAlerts = (restaurantId = id) => openRestaurant(restaurantId, 'Alerts', {});
  const [dialog, choose] = useDialog(OptionDialog, {
    title: 'Unread alerts',
    options: withUnread.map(optionOf),
    onChange: openAlerts,
  });
  const count = totalUnread(withUnread);
  return (
    <>
      <HeaderButton
        icon="notifications-outline"
        label={`${counted(count, 'unread alert')} in all`}
        count={count}
        onPress={withUnread.length > 1 ? choose : () => openAlerts(withUnread[0]?.id)}
      />
      {dialog}
    </>
  );
}

export function Switcher({ screen, onHome, onClose }) {
  const options = (useInbox() ?? []).map(optionOf);
  return (
    <OptionDialog
      title="Switch restaurant"
      options={options}
      value={useRestaurant().id}
      onChange={(id) => openRestaurant(id, screen)}
      onClose={onClose}
    >
      <Button kind="soft" label="All restaurants" onPress={onHome} />
    </OptionDialog>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Column } from '../../../../components/atoms';
import {
  Columns,
  ConfirmDialog,
  ListRow,
  Loadable,
  Notice,
  Page,
  Panel,
} from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';
import { useLive } from '../../../../sync/useLive';
import { useLayout } from '../../../../utils/layout';
import { useDialog } from '../../../../utils/useDialog';
import { LeavingRows } from '../../Account/LeavingRows';
import { EditRestaurantRow } from '../Connection/EditRestaurant';
import { useRestaurant } from '../context';
import { AlertTypes, QuietHours } from './AlertSettings';
import { deleteRestaurant, settingsSource, useSavedSettings } from './api';
import { DeviceReach } from './DeviceReach';
import { MailReach } from './MailReach';

function RestaurantAndAccount() {
  const [restaurant, navigation] = [useRestaurant(), useNavigation()];
  const stack = navigation.getParent();
  const [dialog, askToDelete] = useDialog(ConfirmDialog, {
    title: 'Delete this restaurant link?',
    text: `All figures, bills, alerts and notes of ${restaurant.name} are removed from Tillsight, and its link code stops working. The till keeps its own records. This can’t be undone.`,
    label: 'Delete for good',
    onConfirm: () => deleteRestaurant(restaurant).then(() => stack.popTo('Restaurants')),
  });
  return (
    <Panel title="Restaurant and account">
      <EditRestaurantRow />
      <ListRow
        icon="link-outline"
        tone="good"
        title="Connection"
        subtitle="The link’s health and its code"
        onPress={() => navigation.navigate('Connection')}
      />
      <ListRow
        icon="person-outline"
        title="Account"
        subtitle="Password, devices and appearance"
        onPress={() => navigation.navigate('Account')}
      />
      <ListRow
        icon="unlink-outline"
        tone="danger"
        titleTone="danger"
        title="Delete restaurant link"
        subtitle="Removes this restaurant’s data"
        disabled={useIsOffline()}
        onPress={askToDelete}
      />
      <LeavingRows />
      {dialog}
    </Panel>
  );
}

export function SettingsScreen() {
  const [restaurant, { gutter }] = [useRestaurant(), useLayout()];
  const query = useLive(settingsSource(restaurant));
  const { error, ...editing } = useSavedSettings(restaurant, query.data);
  return (
    <>
      {error && (
        <Column style={{ padding: gutter, paddingBottom: 0 }}>
          <Notice text={error} />
        </Column>
      )}
      <Page>
        <Columns
          leftShare={1}
          left={
            <Loadable query={query}>
              {() => (
                <>
                  <AlertTypes {...editing} />
                  <QuietHours {...editing} />
                  <DeviceReach />
                </>
              )}
            </Loadable>
          }
          right={
            <>
              {query.data && <MailReach {...editing} />}
              <RestaurantAndAccount />
            </>
          }
        />
      </Page>
    </>
  );
}

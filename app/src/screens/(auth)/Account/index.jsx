import { Column, Pill, Toggle } from '../../../components/atoms';
import { Choices, Header, ListRow, Loadable, Page, Panel, SkeletonRows } from '../../../components/molecules';
import { useIsOffline } from '../../../sync/connection';
import { usePreferences } from '../../../sync/preferences';
import { ACCOUNT } from '../../../sync/sources';
import { useLive } from '../../../sync/useLive';
import { useAction } from '../../../utils/useAction';
import { Frame } from '../shell/Frame';
import { signOutOthers } from './api';
import { ConfirmAddress } from './ConfirmAddress';
import { LeavingRows } from './LeavingRows';
import { PasswordRow } from './password';

const APPEARANCES = [
  ['system', 'Automatic'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];

function SignInPanel({ account }) {
  const others = useAction(() => signOutOthers().then(() => 'Done. Only this device is signed in.'));
  return (
    <Panel title="Sign-in">
      <ListRow icon="mail-outline" title={account.email} subtitle="Your e-mail">
        {account.emailConfirmed && <Pill tone="good" icon="checkmark-circle" label="Confirmed" />}
      </ListRow>
      <PasswordRow />
      <ListRow
        icon="tablet-landscape-outline"
        title="Sign out other devices"
        subtitle={others.error ?? others.result ?? 'For a tablet that is lost or passed on'}
        disabled={useIsOffline()}
        onPress={others.run}
      />
    </Panel>
  );
}

function DevicePanel() {
  const { appearance, keepAwake } = usePreferences();
  return (
    <Panel title="This device">
      <ListRow icon="contrast-outline" title="Appearance" />
      <Column style={{ paddingLeft: 48, paddingBottom: 12 }}>
        <Choices
          options={APPEARANCES}
          value={appearance}
          onChange={(value) => usePreferences.setState({ appearance: value })}
        />
      </Column>
      <ListRow
        icon="sunny-outline"
        tone="warning"
        title="Keep the screen awake"
        subtitle="For a tablet that stands on your desk"
      >
        <Toggle
          label="Keep the screen awake"
          value={keepAwake}
          onChange={(value) => usePreferences.setState({ keepAwake: value })}
        />
      </ListRow>
    </Panel>
  );
}

export const AccountScreen = ({ navigation }) => (
  <Frame header={<Header title="Account" onBack={navigation.goBack} />}>
    <Page maxWidth={760}>
      <ConfirmAddress />
      <Loadable query={useLive(ACCOUNT)} skeleton={<SkeletonRows count={1} height={230} />}>
        {(account) => <SignInPanel account={account} />}
      </Loadable>
      <DevicePanel />
      <Panel title="Leaving">
        <LeavingRows />
      </Panel>
    </Page>
  </Frame>
);

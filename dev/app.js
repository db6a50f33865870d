import { App } from '@tillsight/app/src/App';
import { registerRootComponent } from 'expo';
import { localPushChannel } from './push/localPushChannel';

registerRootComponent(() => <App pushChannel={localPushChannel} />);

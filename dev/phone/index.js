// The entry point of debug builds: the device adapters, fake billing and push,
// and the Functions emulator as the server.
import { AppRegistry, NativeModules } from 'react-native';
import { deviceAdapters } from '../../adapters';
import App from '../../App';
import appConfig from '../../app.json';
import { createRuntime } from '../../runtime';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakePush } from '../fakes/fakePush';
import { getEmulatorUrl } from './emulatorUrl';

const { storage, clock } = deviceAdapters;
const { scriptURL } = NativeModules.SourceCode.getConstants();

const push = createFakePush();
const runtime = createRuntime({
  ...deviceAdapters,
  server: { baseURL: getEmulatorUrl(scriptURL) },
  billing: createFakeBilling({ storage, clock }),
  push,
});
push.watchStore(runtime.store);

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appConfig.name, () => Root);

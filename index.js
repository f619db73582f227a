import { AppRegistry } from 'react-native';
import { deviceAdapters } from './adapters';
import App from './App';
import appConfig from './app.json';
import { createRuntime } from './runtime';

// At module level, because background tasks run without mounting a component.
const runtime = createRuntime({ ...deviceAdapters, billing: null, push: null });

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appConfig.name, () => Root);

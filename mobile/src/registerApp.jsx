// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from './App';
import { createRuntime } from './createRuntime';
import { createPhonePlatform } from './platform/createPhonePlatform';

/** Starts the runtime at once, because a headless task never mounts the component. */
export function registerApp(platformOptions) {
  const runtime = createRuntime(createPhonePlatform(platformOptions));

  function Root() {
    return <App runtime={runtime} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}

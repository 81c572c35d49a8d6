import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import firebaseOptions from './firebase.config.json';
import { createBackend } from './src/db/backend';
import { createAuthPersistence, createNativeServices } from './src/native';
import { MissingConfigurationScreen } from './src/screens/setup/MissingConfigurationScreen';

const missingKeys = ['apiKey', 'projectId', 'appId'].filter(key => !firebaseOptions[key]);

// Created once per process, because Android mounts Root again when it recreates the activity.
const services = missingKeys.length === 0 && {
  ...createNativeServices(),
  backend: createBackend(firebaseOptions, createAuthPersistence()),
};

function Root() {
  return services ? (
    <App services={services} />
  ) : (
    <MissingConfigurationScreen missingKeys={missingKeys} />
  );
}

AppRegistry.registerComponent(appName, () => Root);

import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import project from './firebase.app.json';
import { Launch } from './src/components/common/Launch';
import { phoneDevice } from './src/native/device';
import { keychainPersistence } from './src/native/keychainPersistence';
import { openFirebase } from './src/services/firebaseApp';
import { firebaseBackend } from './src/services/firebaseBackend';

/** The bank's `MediaStore` goes here. Without one, adding a photo is refused. */
const media = null;

const app =
  project.projectId && project.apiKey ? (
    <App
      device={phoneDevice}
      backend={firebaseBackend(openFirebase(project, keychainPersistence), media)}
    />
  ) : (
    <Launch problem="This build of Coppice isn't connected to a bank. Set the project in firebase.app.json, then build it again." />
  );

AppRegistry.registerComponent(name, () => () => app);

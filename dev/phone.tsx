// What debug builds load: the real app and adapters, on the emulators of `npm run dev`.
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { phoneDevice } from '../src/native/device';
import { keychainPersistence } from '../src/native/keychainPersistence';
import { firebaseBackend } from '../src/services/firebaseBackend';
import { openEmulatedFirebase } from './emulatedFirebase';
import { DEV_PORTS } from './emulators/address';
import { fileMedia } from './phone/fileMedia';
import { metroHost } from './phone/metroHost';
import { cameraOrStandIn } from './phone/simulatorCamera';

const services = openEmulatedFirebase(metroHost(), DEV_PORTS, keychainPersistence);
const device = { ...phoneDevice, camera: cameraOrStandIn };
const app = <App device={device} backend={firebaseBackend(services, fileMedia)} />;

AppRegistry.registerComponent(name, () => () => app);

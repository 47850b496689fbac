import './preview.css';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { firebaseBackend } from '../../src/services/firebaseBackend';
import { colors } from '../../tailwind.config';
import { openEmulatedFirebase } from '../emulatedFirebase';
import { LOOPBACK } from '../emulators/address';
import { addFloorScreen } from './floorScreen';
import { enterGrantedSession } from './grantedSession';
import { Office } from './office/Office';
import { browserDevice } from './phone/device';
import { browserMedia } from './phone/media';

const DESK_WIDTH = 900;

async function phone() {
  const services = openEmulatedFirebase(LOOPBACK, EMULATOR_PORTS, browserLocalPersistence);
  const backend = firebaseBackend(services, browserMedia);
  await enterGrantedSession(backend);
  if (location.search === '?floor') addFloorScreen();
  return <App device={browserDevice} backend={backend} />;
}

// In a frame, the app's window is the phone's, so its sheets and dialogs stay inside it.
const desk = () => (
  <div className="desk">
    <iframe title="The Coppice app" src="?phone" />
    <Office />
  </div>
);

function view() {
  if (location.search === '?office') return <Office />;
  return location.search === '?phone' || innerWidth < DESK_WIDTH ? phone() : desk();
}

for (const [name, value] of Object.entries(colors))
  document.body.style.setProperty(`--${name}`, value);
// A phone has its fonts with it. Loading them now keeps that true when the page goes offline.
document.fonts.forEach(font => font.load());
const root = document.getElementById('root');
if (root) createRoot(root).render(await view());

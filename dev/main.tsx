import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../App';
import { createAppStore } from '../src/store/createAppStore';
import { createBrowserServices } from './preview/createBrowserServices';
import './preview/preview.css';
import { fillBarcodeSelect } from './preview/productPanel';

/** Those of a phone with a notch and a home bar. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root"');
}

const url = new URL(location.href);
fillBarcodeSelect(url.searchParams);
const services = await createBrowserServices(url.searchParams);
// A scenario seeds storage once, so a reload keeps later changes.
url.searchParams.delete('scenario');
history.replaceState(null, '', url);

createRoot(rootElement).render(
  <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
    <App services={services} store={createAppStore(services)} />
  </SafeAreaInsetsContext>,
);

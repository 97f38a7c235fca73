import './phone.css';
import { App } from '@sayline/app/App';
import { createRoot } from 'react-dom/client';
import { createBrowserServices } from '../devices/browser/browser-services';
import { preventClippedScrolling } from './prevent-clipped-scrolling';
import { readPreviewSettings } from './preview-settings';
import { createSharedScenario } from './shared-scenario';

const settings = readPreviewSettings();
const scenario = createSharedScenario(settings);
const services = await createBrowserServices({ apiBaseUrl: settings.api, scenario });

if (settings.language) {
  services.languageTags = [settings.language];
}
document.documentElement.style.setProperty('--text-scale', String(settings.textScale));
preventClippedScrolling();
// End-to-end tests change the scenario through this property.
Object.assign(window, { scenario });

createRoot(document.getElementById('root')!).render(<App services={services} />);

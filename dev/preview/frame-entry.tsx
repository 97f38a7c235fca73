import './frame.css';
import { createRoot } from 'react-dom/client';
import { readPreviewSettings } from './preview-settings';
import { PreviewPage } from './PreviewPage';
import { createSharedScenario } from './shared-scenario';

const settings = readPreviewSettings();

createRoot(document.getElementById('root')!).render(
  <PreviewPage initialSettings={settings} scenario={createSharedScenario(settings)} />,
);

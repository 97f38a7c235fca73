import { useState, type ReactElement } from 'react';
import type { ScenarioStore } from '../devices/scenario';
import type { PreviewSettings } from './preview-settings';
import { ScenarioControls } from './ScenarioControls';
import { Select } from './Select';

interface PreviewPageProps {
  initialSettings: PreviewSettings;
  scenario: ScenarioStore;
}

/** The app runs in an iframe, so that its window, sheets and dialogs have the phone's size. */
export function PreviewPage({ initialSettings, scenario }: PreviewPageProps): ReactElement {
  const [size, setSize] = useState(initialSettings.size);
  const [language, setLanguage] = useState(initialSettings.language ?? 'en-US');
  const [textScale, setTextScale] = useState(initialSettings.textScale);
  const [colorScheme, setColorScheme] = useState('light dark');
  const [launchCount, setLaunchCount] = useState(0);

  const [width, height] = size.split('x').map(Number);
  const query = new URLSearchParams({
    api: initialSettings.api,
    language,
    textScale: String(textScale),
  });

  return (
    <main>
      <iframe
        key={launchCount}
        title="Phone"
        src={`phone.html?${query}`}
        allow="microphone; clipboard-write"
        style={{ width, height, colorScheme }}
      />
      <aside>
        <h1>Sayline preview</h1>
        <ScenarioControls scenario={scenario} />
        <fieldset>
          <legend>Phone</legend>
          <Select
            label="Size"
            options={[
              ['390x844', '390 × 844'],
              ['320x568', '320 × 568'],
            ]}
            value={size}
            onChange={setSize}
          />
          <Select
            label="Appearance"
            options={[
              ['light dark', 'As this computer'],
              ['light', 'Light'],
              ['dark', 'Dark'],
            ]}
            value={colorScheme}
            onChange={setColorScheme}
          />
          <Select
            label="Language"
            options={[
              ['en-US', 'English'],
              ['de-DE', 'German'],
            ]}
            value={language}
            onChange={setLanguage}
          />
          <Select
            label="Text size"
            options={[
              [1, '100%'],
              [1.5, '150%'],
              [2, '200%'],
            ]}
            value={textScale}
            onChange={setTextScale}
          />
          <button type="button" onClick={() => setLaunchCount(launchCount + 1)}>
            Restart the app
          </button>
          <p>Drop an audio file on the phone to open it as from another app.</p>
        </fieldset>
      </aside>
    </main>
  );
}

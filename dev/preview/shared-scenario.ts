import { createScenario, type Scenario, type ScenarioStore } from '../devices/scenario';
import type { PreviewSettings } from './preview-settings';

const STORAGE_KEY = 'scenario';

function readStoredScenario(): Partial<Scenario> {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
}

/** A scenario that the controls and the phone's frame share, and that survives a reload. */
export function createSharedScenario({ email, plan, minutesUsed }: PreviewSettings): ScenarioStore {
  const scenario = createScenario(readStoredScenario());
  scenario.subscribe(state => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY) {
      scenario.setState(readStoredScenario());
    }
  });
  if (email) {
    scenario.setState({ login: { email, plan, minutesUsedThisMonth: minutesUsed } });
  }
  return scenario;
}

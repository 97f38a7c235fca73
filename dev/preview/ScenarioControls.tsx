import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ScenarioStore, TestLogin } from '../devices/scenario';
import { Select } from './Select';

const PRESET_LOGINS: [login: TestLogin, label: string][] = [
  [{ email: 'free@example.com' }, 'Empty free account'],
  [{ email: 'solo@example.com', plan: 'solo' }, 'Solo account with a sample library'],
];

const CONDITIONS = [
  ['isOffline', 'Offline'],
  ['isCellular', 'On cellular data'],
  ['isMicrophoneDenied', 'Microphone denied'],
  ['hasIncomingCall', 'Incoming call'],
  ['isDiskFull', 'Disk full'],
] as const;

export function ScenarioControls({ scenario }: { scenario: ScenarioStore }): ReactElement {
  const state = useStore(scenario);

  return (
    <>
      <fieldset>
        <legend>Test login</legend>
        {PRESET_LOGINS.map(([login, label]) => (
          <label key={login.email}>
            {label}
            <input
              type="radio"
              name="login"
              checked={state.login.email === login.email}
              onChange={() => scenario.setState({ login })}
            />
          </label>
        ))}
        <label>
          Email
          <input
            type="email"
            value={state.login.email}
            onChange={event => scenario.setState({ login: { email: event.target.value } })}
          />
        </label>
        <p>“Continue with Google” signs in as this account. To switch, sign out in Settings.</p>
      </fieldset>
      <fieldset>
        <legend>Scenario</legend>
        {CONDITIONS.map(([condition, label]) => (
          <label key={condition}>
            {label}
            <input
              type="checkbox"
              checked={state[condition]}
              onChange={event => scenario.setState({ [condition]: event.target.checked })}
            />
          </label>
        ))}
        <Select
          label="Server"
          options={[
            [null, 'Normal'],
            [402, '402: out of minutes'],
            [500, '500: failing'],
          ]}
          value={state.forcedStatusCode}
          onChange={forcedStatusCode => scenario.setState({ forcedStatusCode })}
        />
        <Select
          label="Store prices"
          options={[
            ['loaded', 'Load'],
            ['pending', 'Keep loading'],
            ['failed', 'Fail'],
          ]}
          value={state.priceOutcome}
          onChange={priceOutcome => scenario.setState({ priceOutcome })}
        />
        <Select
          label="Store purchase"
          options={[
            ['purchased', 'Succeeds'],
            ['pending', 'Awaits approval'],
            ['cancelled', 'Is cancelled'],
            ['failed', 'Fails'],
          ]}
          value={state.purchaseOutcome}
          onChange={purchaseOutcome => scenario.setState({ purchaseOutcome })}
        />
      </fieldset>
    </>
  );
}

import type { IdentityProvider } from '@sayline/app/src/services/identity-provider';
import { assertOnline, type ScenarioStore } from './scenario';

/** Replaces Google sign-in with a token that the dev server issues for the scenario's login. */
export class TestIdentityProvider implements IdentityProvider {
  constructor(
    private readonly apiBaseUrl: string,
    private readonly scenario: ScenarioStore,
  ) {}

  async requestIdToken(): Promise<string> {
    assertOnline(this.scenario);
    const response = await fetch(`${this.apiBaseUrl}/dev/id-tokens`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(this.scenario.getState().login),
    });
    if (!response.ok) {
      throw new Error(`POST /dev/id-tokens returned status ${response.status}`);
    }
    const { idToken } = (await response.json()) as { idToken: string };
    return idToken;
  }
}

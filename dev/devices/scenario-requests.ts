import type { ErrorResponse } from '@sayline/contracts';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { Scenario, ScenarioStore } from './scenario';

const sendRequest = axios.getAdapter(axios.defaults.adapter);

const FORCED_ERRORS = {
  402: { code: 'usage_limit_exceeded', message: 'Forced by the scenario' },
  500: { code: 'internal_error', message: 'Forced by the scenario' },
} satisfies Record<number, ErrorResponse>;

const TRANSCRIPTION_REQUEST = /^(put \/notes\/[^/]+|post \/notes\/[^/]+\/(re)?transcribe)$/;

function getForcedError(scenario: Scenario, config: InternalAxiosRequestConfig): AxiosError | null {
  const { isOffline, forcedStatusCode: status } = scenario;
  if (isOffline) {
    return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const startsTranscription = TRANSCRIPTION_REQUEST.test(`${config.method} ${config.url}`);
  if (status === null || (status === 402 && !startsTranscription)) {
    return null;
  }
  const response = { status, statusText: '', headers: {}, config, data: FORCED_ERRORS[status] };
  return new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Makes the requests of every axios instance that is created afterwards follow `scenario`. */
export function applyScenarioToRequests(scenario: ScenarioStore): void {
  axios.defaults.adapter = config => {
    const error = getForcedError(scenario.getState(), config);
    return error ? Promise.reject(error) : sendRequest(config);
  };
}

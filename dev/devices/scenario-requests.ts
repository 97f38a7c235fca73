import type { ErrorResponse } from '@sayline/contracts';
import axios, { AxiosError } from 'axios';
import type { ScenarioStore } from './scenario';

const sendRequest = axios.getAdapter(axios.defaults.adapter);

const FORCED_ERRORS = {
  402: { code: 'usage_limit_exceeded', message: 'Forced by the scenario' },
  500: { code: 'internal_error', message: 'Forced by the scenario' },
} satisfies Record<number, ErrorResponse>;

const TRANSCRIPTION_REQUEST = /^post \/notes\/[^/]+\/(re)?transcribe$/;

/** Makes the requests of every axios instance that is created afterwards follow `scenario`. */
export function applyScenarioToRequests(scenario: ScenarioStore): void {
  axios.defaults.adapter = async config => {
    const { isOffline, forcedStatusCode: status } = scenario.getState();
    if (isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const startsTranscription = TRANSCRIPTION_REQUEST.test(`${config.method} ${config.url}`);
    if (status === 500 || (status === 402 && startsTranscription)) {
      return { status, statusText: '', headers: {}, config, data: FORCED_ERRORS[status] };
    }
    return sendRequest(config);
  };
}

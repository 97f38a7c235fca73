import type { TFunction } from 'i18next';
import type { Actions } from '../session/account-context';
import type { AppServices } from '../services/app-services';
import { Importer } from './import/importer';
import { connectDeviceFeedback } from './recorder/device-feedback';
import { Recorder } from './recorder/recorder';

/** The two ways in which audio enters an account. */
export interface AudioInputs {
  recorder: Recorder;
  importer: Importer;
}

// Android can unmount the React tree while a recording continues, so React state cannot own these.
const inputsByAccount = new WeakMap<Actions, AudioInputs>();

/** The first call for an open account also recovers its interrupted recordings. */
export function getAudioInputs(
  services: AppServices,
  actions: Actions,
  t: TFunction<'recorder'>,
): AudioInputs {
  const existingInputs = inputsByAccount.get(actions);
  if (existingInputs) {
    return existingInputs;
  }
  const recorder = new Recorder(services, actions);
  connectDeviceFeedback(recorder, services, t);
  recorder.recover();

  const inputs = { recorder, importer: new Importer(services.fileStore, actions) };
  inputsByAccount.set(actions, inputs);
  return inputs;
}

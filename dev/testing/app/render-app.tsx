import { App } from '@sayline/app/App';
import { render, screen } from '@testing-library/react-native';
import type { MemoryServices } from '../../devices/memory/memory-services';
import { prepareServices, type ServicesOptions } from './prepare-services';

/** Renders the whole app, and resolves when its first screen shows. */
export async function renderApp(
  options: ServicesOptions = {},
): Promise<{ services: MemoryServices }> {
  const services = await prepareServices(options);
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return { services };
}

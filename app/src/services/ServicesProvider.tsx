import { createContext, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '../use-required-context';
import type { AppServices } from './app-services';

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}

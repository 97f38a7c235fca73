import { createContext } from 'react';
import { useRequiredContext } from '../use-required-context';
import type { Formatters } from './formatters';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'I18nProvider');
}

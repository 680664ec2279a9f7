import { createContext } from 'react';
import type { Formatters } from '../lib/formatters';
import type { AppLocale } from '../models/locale';

export type LocaleContextValue = AppLocale & Formatters;

export const LocaleContext = createContext<LocaleContextValue | null>(null);
LocaleContext.displayName = 'LocaleContext';

import { createContext } from 'react';
import type { Adapters } from '../types/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);
AdaptersContext.displayName = 'AdaptersContext';

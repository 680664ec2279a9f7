import { createContext } from 'react';
import type { ColorScheme } from '../types/adapters/system';

export const ColorSchemeContext = createContext<ColorScheme>('light');

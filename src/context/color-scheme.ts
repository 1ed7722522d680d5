import { createContext } from 'react';

import type { ColorScheme } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

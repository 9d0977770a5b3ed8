import { createContext, useContext } from 'react';

import { themes } from '../../styles';

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

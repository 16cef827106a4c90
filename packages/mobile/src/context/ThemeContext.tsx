// The current theme, and the user's choice of light, dark or system.

import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import { useColorScheme } from 'react-native';
import { usePreference } from '../hooks/usePreference';
import { themes, type Theme } from '../theme/theme';
import { requiredContext } from './requiredContext';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type Appearance = (typeof APPEARANCES)[number];

const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = () => useContext(ThemeContext);

const [AppearanceContext, useAppearance] = requiredContext<{
  appearance: Appearance;
  /** The scheme in use, once `system` is resolved. */
  scheme: 'light' | 'dark';
  chooseAppearance(appearance: Appearance): void;
}>('appearance');

export { useAppearance };

/** Forces a theme on its children, whatever the user chose. */
export function ThemeScope({
  name,
  children,
}: PropsWithChildren<{ name: keyof typeof themes }>) {
  return <ThemeContext value={themes[name]}>{children}</ThemeContext>;
}

export function AppearanceProvider({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [saved, chooseAppearance] = usePreference('appearance');
  const appearance = APPEARANCES.find(name => name === saved) ?? 'system';
  const scheme = appearance === 'system' ? system : appearance;
  const choice = useMemo(
    () => ({ appearance, scheme, chooseAppearance }) as const,
    [appearance, scheme, chooseAppearance]
  );
  if (saved === undefined) return null;

  return (
    <AppearanceContext value={choice}>
      <ThemeScope name={scheme}>{children}</ThemeScope>
    </AppearanceContext>
  );
}

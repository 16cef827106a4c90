// The theme in force, and the user's choice of light, dark or the system's.

import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { useColorScheme } from 'react-native';
import { readPreference, savePreference } from '../services/preferences';
import { themes, type Theme } from '../theme/theme';
import { requiredContext } from './requiredContext';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type Appearance = (typeof APPEARANCES)[number];

const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = () => useContext(ThemeContext);

const [AppearanceContext, useAppearance] = requiredContext<{
  appearance: Appearance;
  chooseAppearance(appearance: Appearance): void;
}>('appearance');

export { useAppearance };

/** Holds its children to one theme, whatever the user chose. */
export function ThemeScope({
  name,
  children,
}: PropsWithChildren<{ name: keyof typeof themes }>) {
  return <ThemeContext value={themes[name]}>{children}</ThemeContext>;
}

export function AppearanceProvider({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<Appearance>();

  useEffect(() => {
    void readPreference('appearance').then(saved =>
      setAppearance(APPEARANCES.find(name => name === saved) ?? 'system')
    );
  }, []);

  const choice = useMemo(
    () =>
      appearance && {
        appearance,
        chooseAppearance(chosen: Appearance) {
          setAppearance(chosen);
          savePreference('appearance', chosen);
        },
      },
    [appearance]
  );
  if (!choice) return null;

  const name = choice.appearance === 'system' ? system : choice.appearance;
  return (
    <AppearanceContext value={choice}>
      <ThemeScope name={name}>{children}</ThemeScope>
    </AppearanceContext>
  );
}

// Shows one toast at a time over any screen. A tap dismisses it.

import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, type NoticeProps } from '../components/Notice';
import { shieldLastTap, shieldTap } from './TapShield';
import { TextScaling } from '../components/Text';
import { errorText, UnconfirmedError } from '../helpers/errors';
import { radius, space, themes } from '../theme/theme';
import { requiredContext } from './requiredContext';
import { ThemeScope } from './ThemeContext';

const SHOWN_FOR_MS = 5000;
const SHOWN_WITH_ACTION_FOR_MS = 10_000;
/** Clear of the tab bar, and of a screen's own buttons. */
const BOTTOM_OFFSET = 88;

const [ToastContext, useToast] =
  requiredContext<(toast: NoticeProps) => void>('toast');

export { useToast };

export function useErrorToast() {
  const toast = useToast();
  return (error: unknown) => {
    if (!(error instanceof UnconfirmedError))
      toast({ tone: 'bad', message: errorText(error) });
  };
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<NoticeProps | null>(null);
  const action = toast?.action;

  useLayoutEffect(() => {
    if (!toast) return;
    shieldLastTap();
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? SHOWN_WITH_ACTION_FOR_MS : SHOWN_FOR_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={event => {
            shieldTap(event);
            setToast(null);
          }}
          style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <ThemeScope name="feature">
            <TextScaling value="limited">
              <Notice
                {...toast}
                action={action && { label: action.label, onPress: runAction }}
                announced
                style={styles.toast}
              />
            </TextScaling>
          </ThemeScope>
        </Pressable>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
  },
  toast: {
    padding: 2,
    borderWidth: 1,
    borderColor: themes.feature.colours.inset,
    borderRadius: radius.lg,
    backgroundColor: themes.feature.colours.card,
    boxShadow: `0 6px 20px ${themes.light.colours.shadow}`,
  },
});

// A sheet over a dimmed screen, for a question or a short form.

import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { heights, radius, space } from '../theme/theme';
import { shieldTap, TapShield } from '../context/TapShield';
import { Text, TextScaling } from './Text';

export interface ModalSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
}

const openSheets = new Set<{ onClose: () => void }>();

/** A sheet lies over every screen, so close it before going to another. */
export const closeSheets = () =>
  [...openSheets].forEach(({ onClose }) => onClose());

export function ModalSheet({
  visible,
  title,
  message,
  onClose,
  children,
}: ModalSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const paddingBottom = Math.max(insets.bottom + space.sm, space.lg);

  useEffect(() => {
    const sheet = { onClose };
    if (visible) openSheets.add(sheet);
    return () => void openSheets.delete(sheet);
  }, [visible, onClose]);

  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={event => {
            shieldTap(event);
            onClose();
          }}
          style={[styles.outside, { minHeight: insets.top + heights.compact }]}
        />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <TextScaling value="full">
            <View style={styles.heading}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text colour="muted">{message}</Text> : null}
            </View>
            {children}
          </TextScaling>
        </ScrollView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const useStyles = createStyles(colours => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  outside: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colours.card,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xl },
  heading: { gap: space.xs, marginBottom: space.xs },
}));

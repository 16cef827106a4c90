// Anything that can be tapped: a button by default, dimmed while pressed.

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { shieldTap } from '../context/TapShield';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Takes taps in quick succession, as a stepper does. */
  repeats?: boolean;
}

export function Touchable({ style, onPress, repeats, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={event => {
        if (!repeats) shieldTap(event);
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

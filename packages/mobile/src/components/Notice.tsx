// A message with an icon in a tinted box, and perhaps a way to act on it.

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { errorText } from '../helpers/errors';
import { useTextFlex } from '../hooks/useLayout';
import { useScreenReaderAlert } from '../hooks/useScreenReaderAlert';
import {
  flexRow,
  radius,
  space,
  tones,
  wrappingRow,
  type Tone,
} from '../theme/theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  bad: CircleAlert,
};

/** A longer message takes the full width, and its action goes below. */
const LONG_MESSAGE = 60;

export interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

interface Props extends NoticeProps, Pick<ViewProps, 'style'> {
  /** Has a screen reader speak it at once. The default for errors. */
  announced?: boolean;
  /** No background, for use beside tinted buttons, which it would resemble. */
  bare?: boolean;
}

export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = ICONS[tone],
  action,
  announced = tone === 'bad',
  bare,
  style,
}: Props) {
  const { colours } = useTheme();
  const { foreground, background } = tones[tone];
  const textFlex = useTextFlex(message.length > LONG_MESSAGE ? 320 : 180);
  useScreenReaderAlert(announced ? message : undefined);

  return (
    <View
      role={announced ? 'alert' : undefined}
      style={[
        styles.box,
        !bare && { backgroundColor: colours[background] },
        style,
      ]}
    >
      <View style={[styles.message, bare && styles.bare, textFlex]}>
        <Icon icon={icon} colour={foreground} />
        <View style={styles.lines}>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text style={styles.text}>{message}</Text>
        </View>
      </View>
      {action && <Button {...action} variant="plain" size="compact" />}
    </View>
  );
}

/** Why a call failed. Renders nothing without an error. */
export function ErrorNotice({ error, bare }: { error: unknown; bare?: true }) {
  if (!error) return null;
  return <Notice tone="bad" bare={bare} message={errorText(error)} />;
}

const styles = StyleSheet.create({
  box: { ...wrappingRow, justifyContent: 'flex-end', borderRadius: radius.md },
  message: { ...flexRow, gap: 10, padding: space.md },
  bare: { paddingHorizontal: 0, paddingVertical: space.xs },
  lines: { flex: 1, minWidth: 0 },
  text: { fontSize: 14, lineHeight: 20 },
});

// The dark card at the top of a screen: a large time, a place, and actions.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ThemeScope } from '../context/ThemeContext';
import { useTextFlex } from '../hooks/useLayout';
import { flexRow, radius, space, themes, wrappingRow } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const { featureFrom, featureTo } = themes.feature.colours;

interface Props extends PropsWithChildren {
  eyebrow: string;
  /** A Pill. */
  status?: ReactNode;
  time: string;
  timeNote?: string;
  icon: LucideIcon;
  title: string;
  subtitle?: string | null;
  onPress?: () => void;
}

export function FeatureCard({
  eyebrow,
  status,
  time,
  timeNote,
  icon,
  title,
  subtitle,
  onPress,
  children,
}: Props) {
  const gradientId = useId();
  const textFlex = useTextFlex(140);
  const Summary = onPress ? Touchable : View;

  return (
    <ThemeScope name="feature">
      <View style={styles.card}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                <Stop offset="0" stopColor={featureFrom} />
                <Stop offset="1" stopColor={featureTo} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        <Summary {...(onPress && { onPress })} style={styles.summary}>
          <View style={styles.top}>
            <Text
              variant="section"
              colour="muted"
              style={[styles.eyebrow, textFlex]}
            >
              {eyebrow}
            </Text>
            {status}
          </View>
          <View style={styles.time}>
            <Text variant="display" tabular>
              {time}
            </Text>
            <Text variant="secondary">{timeNote}</Text>
          </View>
          <View style={styles.place}>
            <Icon icon={icon} size={22} colour="accent" />
            <View style={styles.placeText}>
              <Text variant="strong">{title}</Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </View>
            {onPress && <Icon icon={ChevronRight} size={18} colour="muted" />}
          </View>
        </Summary>
        {children}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: 18,
    borderRadius: radius.xl,
    backgroundColor: featureFrom,
    overflow: 'hidden',
  },
  summary: { gap: space.sm },
  top: { ...wrappingRow, gap: space.sm },
  eyebrow: { letterSpacing: 0.2 },
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  place: { ...flexRow, gap: space.md },
  placeText: { flex: 1 },
});

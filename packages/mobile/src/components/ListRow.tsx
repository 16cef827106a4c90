// One row of a ListCard: a title, subtitles, and leading and trailing content.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useTextFlex } from '../hooks/useLayout';
import { flexRow, space, wrappingRow, type ColourName } from '../theme/theme';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  /** A third line. */
  note?: string | null;
  /** Cuts the subtitle and the note short, where a tap shows them in full. */
  maxLines?: number;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the end, outside the row's tap area. */
  control?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** A menu row: a bare icon and a title of regular weight. */
  plain?: boolean;
  colour?: ColourName;
}

export function ListRow({
  title,
  subtitle,
  note,
  maxLines,
  icon,
  leading,
  trailing,
  control,
  onPress,
  chevron,
  plain,
  colour,
  ...accessibility
}: Props) {
  const bodyFlex = useTextFlex(170);
  const textFlex = useTextFlex(100);
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Body
        {...accessibility}
        {...(onPress && { onPress })}
        style={[styles.body, bodyFlex]}
      >
        {leading}
        {icon &&
          (plain ? (
            <Icon icon={icon} colour={colour ?? 'muted'} />
          ) : (
            <IconTile icon={icon} />
          ))}
        <View style={styles.middle}>
          <View style={textFlex}>
            <Text variant={plain ? 'body' : 'strong'} colour={colour}>
              {title}
            </Text>
            {[subtitle, note].filter(Boolean).map((line, index) => (
              <Text key={index} variant="secondary" numberOfLines={maxLines}>
                {line}
              </Text>
            ))}
          </View>
          {trailing}
        </View>
        {chevron && <Icon icon={ChevronRight} size={18} colour="faint" />}
      </Body>
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...wrappingRow, justifyContent: 'flex-end' },
  body: {
    ...flexRow,
    gap: space.md,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  middle: {
    flex: 1,
    ...wrappingRow,
    columnGap: space.md,
    rowGap: space.xs,
  },
  control: { paddingRight: space.lg, paddingVertical: space.md },
});

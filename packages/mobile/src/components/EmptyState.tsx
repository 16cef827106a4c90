// Shown instead of missing content, with what to do next.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../theme/theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: Props) {
  return (
    <Card padded={false} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        <Text role="heading" variant="subheading" centred>
          {title}
        </Text>
        {message ? (
          <Text colour="muted" centred>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  text: { alignSelf: 'stretch', gap: space.xs },
  action: { minWidth: 180, maxWidth: '100%' },
});

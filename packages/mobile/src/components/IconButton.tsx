// A round button that shows only an icon, and perhaps a count.

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { heights, space } from '../theme/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE = 9;

interface Props extends Action {
  icon: LucideIcon;
  variant?: 'card' | 'floating' | 'inset' | 'plain';
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  badge = 0,
  disabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon icon={icon} size={22} colour={disabled ? 'faint' : 'text'} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" colour="onFill" allowFontScaling={false}>
            {badge > MAX_BADGE ? `${MAX_BADGE}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colours => ({
  button: {
    width: heights.compact,
    height: heights.compact,
    borderRadius: heights.compact / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colours.card },
  floating: {
    backgroundColor: colours.raised,
    boxShadow: `0 2px 10px ${colours.shadow}`,
  },
  inset: { backgroundColor: colours.inset },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: space.xs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accentFill,
  },
}));

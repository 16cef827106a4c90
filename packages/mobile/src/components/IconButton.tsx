// Round buttons that show only an icon, and optionally a count.

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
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
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  badge = 0,
  disabled,
  repeats,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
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

export function GoBackButton({ floating }: { floating?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      variant={floating ? 'floating' : 'card'}
      onPress={navigation.goBack}
    />
  );
}

export function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={X}
      label={t('common.close')}
      variant="inset"
      onPress={navigation.goBack}
    />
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

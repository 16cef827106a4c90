// The phone's map in the current theme, or a notice when the build has none.

import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapScene } from '@shiftline/shared/look/mapScene';
import { useDevice } from '../context/DeviceContext';
import { useTheme } from '../context/ThemeContext';
import { createStyles } from '../theme/createStyles';
import { space } from '../theme/theme';
import { Icon } from './Icon';
import { Text, TextScaling } from './Text';

export type Scene = Omit<MapScene, 'scheme'>;

export function SceneMap(scene: Scene) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useDevice();
  if (MapView) return <MapView {...scene} scheme={scheme} />;

  const { top = 0, bottom = 0 } = scene.covered ?? {};
  return (
    <View style={[styles.blank, { paddingTop: top, paddingBottom: bottom }]}>
      <Icon icon={MapIcon} size={28} colour="muted" />
      <TextScaling value="limited">
        <Text variant="secondary" centred>
          {t('common.noMap')}
        </Text>
      </TextScaling>
    </View>
  );
}

const useStyles = createStyles(colours => ({
  blank: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    backgroundColor: colours.inset,
  },
}));

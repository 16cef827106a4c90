// Trip detail's main button beside Open in maps, with a line about it below.

import Footprints from 'lucide-react-native/icons/footprints';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point } from '@shiftline/shared/rules/geo';
import { Button, ButtonRow } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useOpenInMaps } from '../../../hooks/useLinking';

interface Props extends PropsWithChildren {
  pickup: Point | undefined;
  note: string | undefined;
  /** Open in maps is only an icon, so that the buttons share one row. */
  brief?: boolean;
}

export function TripButtons({ pickup, note, brief, children }: Props) {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps();
  const maps = pickup && {
    label: t('common.openInMaps'),
    icon: Footprints,
    onPress: () => openInMaps(pickup),
  };
  return (
    <>
      <ButtonRow>
        {children}
        {maps &&
          (brief ? (
            <View style={styles.centred}>
              <IconButton {...maps} variant="inset" />
            </View>
          ) : (
            <Button {...maps} grow variant="tinted" />
          ))}
      </ButtonRow>
      {note && (
        <Text variant="secondary" centred aria-live="polite">
          {note}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });

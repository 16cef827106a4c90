// Trip detail's main button beside Open in maps, with a line about it below.

import Footprints from 'lucide-react-native/icons/footprints';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@shiftline/shared/rules/geo';
import { Button, ButtonRow } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useOpenInMaps } from '../../../hooks/useLinking';

interface Props extends PropsWithChildren {
  pickup: Point | undefined;
  note: string | undefined;
}

export function TripButtons({ pickup, note, children }: Props) {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps();
  return (
    <>
      <ButtonRow>
        {children}
        {pickup && (
          <Button
            grow
            label={t('common.openInMaps')}
            icon={Footprints}
            variant="tinted"
            onPress={() => openInMaps(pickup)}
          />
        )}
      </ButtonRow>
      {note && (
        <Text variant="secondary" centred aria-live="polite">
          {note}
        </Text>
      )}
    </>
  );
}

// Chooses between "To work" and "To home".

import { useTranslation } from 'react-i18next';
import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import { directionIcons } from '../theme/directionIcons';
import { SegmentedControl } from './SegmentedControl';

interface Props {
  value: Direction;
  onChange: (direction: Direction) => void;
}

export function DirectionTabs(props: Props) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('booking.directionLabel')}
      options={directionSchema.options.map(value => ({
        value,
        label: t(`common.direction.${value}`),
        icon: directionIcons[value],
      }))}
    />
  );
}

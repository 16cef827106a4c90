// Call, as a button or a list's row. Neither shows without a number to call.

import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ComponentProps } from 'react';
import { useCall, type HelpLine } from '../hooks/useCall';
import { Button } from './Button';
import { IconTile } from './Icon';
import { ListRow } from './ListRow';

const LOOKS = {
  deskPhone: { icon: Phone, tone: 'accent', variant: 'tinted' },
  emergencyPhone: { icon: Siren, tone: 'bad', variant: 'danger' },
} as const;

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'grow'
> {
  line?: HelpLine;
}

export function CallButton({ line = 'deskPhone', ...look }: Props) {
  const call = useCall(line);
  const { icon, variant } = LOOKS[line];
  return call && <Button {...call} icon={icon} variant={variant} {...look} />;
}

/** Also shows the number. */
export function CallRow({ line = 'deskPhone' }: Pick<Props, 'line'>) {
  const call = useCall(line);
  const { icon, tone } = LOOKS[line];
  return (
    call && (
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={call.label}
        subtitle={call.number}
        onPress={call.onPress}
      />
    )
  );
}

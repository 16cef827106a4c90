// Calls the transport desk or the emergency number. It needs no data signal.

import { useTranslation } from 'react-i18next';
import type { HelpNumbers } from '@shiftline/shared/contracts/me';
import { useSession } from '../context/SessionContext';
import { useOpenLink } from './useLinking';
import { useStore } from './useStore';

export type HelpLine = keyof HelpNumbers;

/** The "(0)" of "+49 (0)30 …" is dialled only without the country's code. */
const dialled = (number: string) =>
  number.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');

/** Undefined when the organisation has given no such number. */
export function useCall(line: HelpLine = 'deskPhone') {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const number = useStore(useSession().helpNumbers)?.[line];
  if (!number) return undefined;
  return {
    number,
    label: t(`common.call.${line}`),
    onPress: () =>
      openLink(`tel:${dialled(number)}`, t('common.call.failed', { number })),
  };
}

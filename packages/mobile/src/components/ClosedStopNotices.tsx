// Says which stops are closed, why, and where the bus stops instead.

import type { ClosedStop } from '@shiftline/shared/contracts/closedStops';
import { closureLines } from '@shiftline/shared/words/stopText';
import Construction from 'lucide-react-native/icons/construction';
import { inWords } from '../i18n/i18n';
import type { Tone } from '../theme/theme';
import { Notice } from './Notice';

interface Props {
  closures: readonly ClosedStop[];
  tone?: Tone;
}

export function ClosedStopNotices({ closures, tone = 'warning' }: Props) {
  return closures.map(closure => {
    const [closed, instead] = closureLines(closure);
    return (
      <Notice
        key={closure.stopName}
        tone={tone}
        icon={Construction}
        title={inWords(instead)}
        message={inWords(closed)}
      />
    );
  });
}

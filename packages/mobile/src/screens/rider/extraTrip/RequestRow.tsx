// One of My requests.

import { useTranslation } from 'react-i18next';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { dotted } from '../../../helpers/words';
import { useRequestWords } from './useRequestWords';

interface Props {
  request: ExtraRequest;
  onPress: () => void;
}

export function RequestRow({ request, onPress }: Props) {
  const { t } = useTranslation();
  const { when, direction, summary, status, tone } = useRequestWords(request);
  return (
    <ListRow
      title={when}
      subtitle={dotted(direction, summary)}
      note={request.note && t('requests.quoted', { text: request.note })}
      maxLines={2}
      trailing={<Pill label={status} tone={tone} />}
      onPress={onPress}
    />
  );
}

// A manager's team to tick, each ticked person with the bus that they would get.

import type {
  TeamMember,
  TeamPreview,
} from '@shiftline/shared/contracts/requests';
import { hasRide } from '@shiftline/shared/rules/requests';
import { searchFor } from '@shiftline/shared/rules/search';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { ListSection } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { dotJoin } from '../../helpers/text';
import { useOutlookText } from './OutlookPills';

const SEARCH_FROM = 13;

function TickRow({
  ticked,
  ...row
}: ComponentProps<typeof ListRow> & { ticked: boolean }) {
  return (
    <ListRow
      {...row}
      accessible
      role="checkbox"
      aria-checked={ticked}
      aria-disabled={!row.onPress}
      leading={
        <Icon
          size={24}
          icon={ticked ? CircleCheck : Circle}
          colour={ticked ? 'accent' : 'muted'}
        />
      }
    />
  );
}

interface Props {
  members: TeamMember[];
  previews?: TeamPreview[];
  value: string[];
  onChange: (riderIds: string[]) => void;
}

export function TeamList({ members, previews = [], value, onChange }: Props) {
  const { t } = useTranslation();
  const { ofOutlook, ofRequest } = useOutlookText();
  const [search, setSearch] = useState('');
  const isFound = searchFor(search);
  const listed = members.filter(({ fullName, staffNumber }) =>
    isFound(fullName, staffNumber)
  );
  const everyone = members.flatMap(({ id, routeName }) =>
    routeName ? id : []
  );
  const isEveryone = everyone.every(id => value.includes(id));

  function toRow({ id, fullName, staffNumber, routeName }: TeamMember) {
    const ticked = value.includes(id);
    const preview = ticked && previews.find(({ riderId }) => riderId === id);
    const request = preview && preview.request;
    const text =
      request && hasRide(request)
        ? ofRequest(request)
        : preview && ofOutlook(preview.outlook);
    return (
      <TickRow
        key={id}
        ticked={ticked}
        title={fullName}
        subtitle={
          text ? (
            <Text variant="secondary" colour={text.tone}>
              {text.label}
            </Text>
          ) : (
            dotJoin(routeName ?? t('requests.team.noRoute'), staffNumber)
          )
        }
        note={text ? text.releases : null}
        {...((ticked || routeName) && {
          onPress: () =>
            onChange(
              ticked ? value.filter(other => other !== id) : [...value, id]
            ),
        })}
      />
    );
  }

  return (
    <>
      {members.length >= SEARCH_FROM && (
        <Field
          icon={Search}
          label={t('requests.team.search')}
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <ListSection title={t('requests.team.who')}>
        {!search.trim() && everyone.length > 1 && (
          <TickRow
            plain
            ticked={isEveryone}
            title={t('requests.team.everyone')}
            onPress={() => onChange(isEveryone ? [] : everyone)}
          />
        )}
        {listed.map(toRow)}
        {listed.length === 0 && (
          <ListRow plain title={t('requests.team.noMatch')} />
        )}
      </ListSection>
    </>
  );
}

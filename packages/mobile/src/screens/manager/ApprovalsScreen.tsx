// A manager's pending requests, soonest first, and the way to Keep team late.

import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Users from 'lucide-react-native/icons/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useApprovals } from '../../hooks/queries/requests';
import { ApprovalCard } from './ApprovalCard';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approvals = useApprovals();
  const count = approvals.data?.length;

  return (
    <Screen
      title={t('common.tabs.Approvals')}
      eyebrow={count ? t('requests.approvals.waiting', { count }) : undefined}
      onRefresh={approvals.refetch}
      updatedAt={approvals.dataUpdatedAt}
    >
      <ListCard>
        <ListRow
          chevron
          icon={Users}
          title={t('requests.team.title')}
          subtitle={t('requests.team.help')}
          onPress={() => navigation.navigate('KeepTeam')}
        />
      </ListCard>
      <QueryView query={approvals}>
        {requests =>
          requests.map(request => (
            <ApprovalCard key={request.id} request={request} />
          ))
        }
      </QueryView>
      {count === 0 && (
        <EmptyState
          icon={ClipboardCheck}
          tone="good"
          title={t('requests.approvals.empty')}
          message={t('requests.approvals.emptyHelp')}
        />
      )}
    </Screen>
  );
}

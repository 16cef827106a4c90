// A manager's pending requests, soonest first.

import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useApprovals } from '../../hooks/queries/requests';
import { ApprovalCard } from './ApprovalCard';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const approvals = useApprovals();
  const count = approvals.data?.length;

  return (
    <Screen
      title={t('common.tabs.Approvals')}
      eyebrow={count ? t('requests.approvals.waiting', { count }) : undefined}
      onRefresh={approvals.refetch}
      updatedAt={approvals.dataUpdatedAt}
    >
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

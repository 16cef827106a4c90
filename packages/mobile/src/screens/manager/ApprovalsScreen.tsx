// A manager's pending requests, soonest first.

import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useApprovals } from '../../hooks/useApprovals';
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
      <Loaded query={approvals}>
        {requests =>
          requests.map(request => (
            <ApprovalCard key={request.id} request={request} />
          ))
        }
      </Loaded>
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

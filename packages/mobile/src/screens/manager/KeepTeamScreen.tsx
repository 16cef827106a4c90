// Keep team late: a manager ticks names and a time, and sees who gets which bus.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_REASON_LENGTH,
  MAX_TEAM_REQUESTS,
  teamRequestSchema,
  type ExtraRequest,
  type TeamRequest,
} from '@shiftline/shared/contracts/requests';
import { hasRide } from '@shiftline/shared/rules/requests';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { DirectionTabs } from '../../components/DirectionTabs';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/Field';
import { ListSection } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { dotJoin } from '../../helpers/text';
import {
  useApproveTeam,
  useTeam,
  useTeamOutlook,
} from '../../hooks/queries/requests';
import { useToday } from '../../hooks/useClock';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormat } from '../../hooks/useFormat';
import { JourneyTimeFields } from '../rider/JourneyTimeFields';
import { RequestPill } from './OutlookPills';
import { TeamList } from './TeamList';

export function KeepTeamScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const today = useToday();
  const approval = useApproveTeam();
  const scroller = useRef<ScrollView>(null);
  const form = useForm<TeamRequest>({
    resolver: zodResolver(teamRequestSchema),
    defaultValues: {
      riderIds: [],
      direction: 'to_home',
      date: today,
      desiredTime: '',
      reason: t('requests.team.usualReason'),
    },
  });
  const { riderIds, direction, date, desiredTime } = form.watch();
  const count = riderIds.length;
  const isTooMany = count > MAX_TEAM_REQUESTS;
  const preview = useTeamOutlook(
    count > 0 && !isTooMany && desiredTime
      ? { riderIds, direction, date, desiredTime }
      : undefined
  );
  if (approval.data) return <TeamResult requests={approval.data} />;

  const hasPassed = preview.data?.[0]?.outlook.verdict === 'time_passed';
  const lacksTime = form.formState.isSubmitted && !desiredTime;
  const previews = preview.data ?? [];
  const lacking = previews.filter(
    ({ outlook, request }) =>
      outlook.verdict === 'no_trip' && !(request && hasRide(request))
  ).length;

  const footer = (
    <>
      <ErrorNotice error={approval.error ?? preview.error} />
      {lacking ? (
        <Notice
          bare
          tone="warning"
          message={t('requests.team.withoutSeat', {
            lacking,
            total: previews.length,
          })}
        />
      ) : null}
      <Button
        label={
          count > 0
            ? t('requests.team.approve', { count })
            : t('requests.approvals.approve')
        }
        busy={approval.isPending}
        {...(count === 0 && { disabledReason: t('requests.team.noneTicked') })}
        {...(hasPassed && { disabledReason: t('requests.team.chooseLater') })}
        {...(isTooMany && {
          disabledReason: t('requests.team.tooMany', {
            limit: MAX_TEAM_REQUESTS,
          }),
        })}
        onPress={form.handleSubmit(
          request => approval.mutate(request),
          () => scroller.current?.scrollTo({ y: 0, animated: false })
        )}
      />
    </>
  );

  return (
    <Screen
      back
      title={t('requests.team.title')}
      scroll={{ ref: scroller }}
      footer={Boolean(team.data?.length) && footer}
      onRefresh={team.refetch}
      updatedAt={team.dataUpdatedAt}
    >
      <QueryView query={team}>
        {members =>
          members.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('requests.team.empty')}
              message={t('requests.team.emptyHelp')}
            />
          ) : (
            <>
              <DirectionTabs
                value={direction}
                onChange={value => form.setValue('direction', value)}
              />
              <JourneyTimeFields
                date={{
                  value: date,
                  onChange: value => form.setValue('date', value),
                }}
                time={{
                  value: desiredTime,
                  ...(lacksTime && {
                    error: t('requests.missing.desiredTime'),
                  }),
                  onChange: value => form.setValue('desiredTime', value),
                }}
                hasPassed={hasPassed}
              />
              <FormField
                control={form.control}
                name="reason"
                label={t('requests.reason')}
                maxLength={MAX_REASON_LENGTH}
              />
              <TeamList
                members={members}
                previews={preview.data}
                value={riderIds}
                onChange={ids => form.setValue('riderIds', ids)}
              />
            </>
          )
        }
      </QueryView>
      <DiscardGuard title={t('requests.team.discard')} active={count > 0} />
    </Screen>
  );
}

function TeamResult({ requests }: { requests: ExtraRequest[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const closeScreen = useCloseScreen();
  const [first] = requests;
  const waiting = requests.filter(request => !hasRide(request));
  const count = waiting.length;
  const toRow = (request: ExtraRequest) => (
    <ListRow
      key={request.id}
      accessible
      title={request.riderName}
      subtitle={dotJoin(request.routeName, request.stopName)}
      trailing={<RequestPill request={request} />}
    />
  );

  return (
    <Screen
      back
      title={t('requests.team.title')}
      footer={<Button label={t('common.done')} onPress={() => closeScreen()} />}
    >
      <Notice
        announced
        tone={count > 0 ? 'warning' : 'good'}
        title={
          first &&
          t('requests.team.approvedFor', {
            day: format.day(first.date),
            time: first.desiredTime,
          })
        }
        message={
          count > 0
            ? t('requests.team.someWait', { count })
            : t('requests.team.allServed')
        }
      />
      <ListSection title={t('requests.team.waiting')}>
        {waiting.map(toRow)}
      </ListSection>
      {count > 0 && <CallButton />}
      <ListSection title={t('requests.team.served')}>
        {requests.filter(request => !waiting.includes(request)).map(toRow)}
      </ListSection>
    </Screen>
  );
}

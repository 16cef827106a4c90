// The rider's reports on one trip, each with the transport desk's answer.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Instant } from '@shiftline/shared/contracts/fields';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SectionTitle } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import {
  useMyReports,
  useWithdrawReport,
  type RiderReport,
} from '../../../hooks/queries/problems';
import { useFormat } from '../../../hooks/useFormat';
import { useTextFlex } from '../../../hooks/useLayout';
import { createStyles } from '../../../theme/createStyles';
import { radius, space, wrappingRow } from '../../../theme/theme';

const TONES = {
  open: 'accent',
  answered: 'good',
  closed: 'neutral',
  withdrawn: 'neutral',
} as const;

export function MyReports({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { data: reports, error, refetch } = useMyReports(tripId);
  if (!reports && error)
    return (
      <Notice
        message={t('trouble.report.notLoaded')}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  if (!reports?.length) return null;

  const open = reports.filter(({ status }) => status === 'open');
  return (
    <>
      <SectionTitle>
        {t('trouble.report.yours', { count: reports.length })}
      </SectionTitle>
      {reports.map(report => (
        <ReportCard
          key={report.id}
          report={report}
          openOfKind={open.filter(({ kind }) => kind === report.kind).length}
        />
      ))}
    </>
  );
}

interface Props {
  report: RiderReport;
  /** The server takes back all of these at once. */
  openOfKind: number;
}

function ReportCard({ report, openOfKind }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const textFlex = useTextFlex(160);
  const { kind, note, status, answer, answeredAt, reportedAt } = report;
  const stage = answer && status !== 'withdrawn' ? 'answered' : status;
  const when = (at: Instant) => ({
    day: format.dayOf(at),
    time: format.time(at),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={textFlex}>
          <Text variant="strong">{t(`trouble.report.kind.${kind}`)}</Text>
          <Text variant="secondary">
            {t('trouble.report.sentAt', when(reportedAt))}
          </Text>
        </View>
        <Pill tone={TONES[stage]} label={t(`trouble.report.status.${stage}`)} />
      </View>
      {note ? <Text>{note}</Text> : null}
      {answer && answeredAt ? (
        <View style={styles.answer}>
          <Text variant="caption" colour="accent">
            {t('trouble.report.answeredAt', when(answeredAt))}
          </Text>
          <Text selectable>{answer}</Text>
        </View>
      ) : null}
      {status === 'open' && (
        <WithdrawButton report={report} openOfKind={openOfKind} />
      )}
    </Card>
  );
}

function WithdrawButton({ report, openOfKind }: Props) {
  const { t } = useTranslation();
  const withdrawal = useWithdrawReport(report.tripId);
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button
        label={t('trouble.report.withdraw')}
        variant="neutral"
        size="compact"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t('trouble.report.withdrawTitle', { count: openOfKind })}
        confirmLabel={t('trouble.report.withdrawConfirm')}
        busy={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={() => withdrawal.mutate(report.kind, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}

const useStyles = createStyles(colours => ({
  card: { gap: space.md },
  heading: { ...wrappingRow, gap: space.sm },
  answer: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colours.accentTint,
  },
}));

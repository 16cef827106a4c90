// My week's main button. It names the seats that a save gives up, and asks.

import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAsk } from '../../../context/QuestionContext';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormat } from '../../../hooks/useFormat';
import type { WeekStep } from '../../../services/seatChanges';
import type { WeekDraft } from './useWeekDraft';

interface Props {
  draft: WeekDraft;
  busy: boolean;
  onChooseStop: () => void;
  onSave: (steps: WeekStep[]) => void;
}

export function SaveWeekButton({ draft, busy, onChooseStop, onSave }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useAsk();
  const closeScreen = useCloseScreen();
  const { days, steps } = draft;

  function label() {
    const countOf = (wanted: WeekStep['kind']) =>
      steps.filter(({ kind }) => kind === wanted).length;
    const [count, waits] = [countOf('book'), countOf('wait')];
    if (count + waits < steps.length)
      return t('week.action.save', { count: steps.length });
    if (count === 0) return t('week.action.wait', { count: waits });
    return waits > 0
      ? t('week.action.bookAndWait', { count, waits })
      : t('booking.detail.bookTrips', { count });
  }

  async function save() {
    const givenUp = steps.flatMap(step =>
      (step.kind === 'cancel' || step.kind === 'switch') && step.held
        ? t(`week.giveUp.${step.kind}`, {
            ...format.dayAndTime(step.held.pickupAt),
            next:
              step.kind === 'switch'
                ? format.timeOn(
                    format.dateOf(step.held.pickupAt),
                    step.pickupAt
                  )
                : '',
          })
        : []
    );
    const isAgreed =
      givenUp.length === 0 ||
      (await ask({
        title: t('week.giveUp.title', { count: givenUp.length }),
        message: givenUp.join('\n'),
        confirmLabel: t('week.giveUp.confirm'),
        dismissLabel: t('common.back'),
      }));
    if (isAgreed) onSave(steps);
  }

  if (steps.length === 0 && !days.some(({ ticked }) => ticked)) {
    const next = days.some(({ pattern }) => pattern) ? 'tick' : 'choose';
    return (
      <Button
        label={t('booking.book')}
        disabledReason={t(`week.action.${next}`)}
        onPress={save}
      />
    );
  }
  if (!draft.stop.current)
    return <Button label={t('week.action.stop')} onPress={onChooseStop} />;
  return steps.length > 0 ? (
    <Button label={label()} busy={busy} onPress={save} />
  ) : (
    <Button label={t('common.done')} busy={busy} onPress={closeScreen} />
  );
}

// Seven days of a rider's seats on one sheet, for someone with no smartphone.

import { Button, Group } from '@mantine/core';
import {
  adminAbsencesApi,
  type Absence,
} from '@shiftline/shared/contracts/absences';
import { ridersApi } from '@shiftline/shared/contracts/admin/riders';
import type { User } from '@shiftline/shared/contracts/admin/users';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import { isAwayOn } from '@shiftline/shared/rules/absences';
import { addDays, datesFrom, localDate } from '@shiftline/shared/rules/time';
import { isLanguage, type Language } from '@shiftline/shared/words/languages';
import { dateAndTime } from '@shiftline/shared/words/noticeText';
import { phrase, type Wordable } from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';
import { Printer } from 'lucide-react';
import { useState } from 'react';
import logo from '../../assets/logo.svg';
import { Dialog, DialogActions } from '../../components/Dialog';
import { Printout } from '../../components/Printout';
import { LoadingOrError } from '../../components/QueryView';
import { useAccount } from '../../context/SessionContext';
import { useRecord } from '../../hooks/queries/api';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { DateField } from '../pickers/DateField';
import { LanguageSelect } from '../pickers/LanguageSelect';
import classes from './WeekSheet.module.css';

const DAYS = 7;

/** Words a text in the sheet's language. */
type InWords = (text: Wordable) => string;

function SeatCell({ seat, inWords }: { seat: Booking; inWords: InWords }) {
  const { time, timezone } = useOrgTime();
  const date = localDate(seat.pickupAt, timezone);
  const arrival = phrase('weekSheet.arrives', {
    time: time(seat.arriveAt),
    stop: seat.destinationName,
  });
  return (
    <td>
      <div className={classes.pickup}>
        <time>{time(seat.pickupAt)}</time>
        {date !== seat.shiftDate && <mark>{inWords({ date })}</mark>}
        <b>{seat.stopName}</b>
      </div>
      {seat.meetingPoint}
      <small>
        {seat.routeName} · {seat.plate}
      </small>
      <small>{inWords(arrival)}</small>
    </td>
  );
}

interface WeekSheetProps {
  user: User;
  from: string;
  seats: Booking[];
  absences: Absence[];
  language: Language;
}

function WeekSheet({ user, from, seats, absences, language }: WeekSheetProps) {
  const inWords: InWords = text => word(text, language);
  const { name, timezone, deskPhone, emergencyPhone } =
    useAccount().organisation;
  const now = useNow();
  const dates = phrase('calendar.range', {
    from: { date: from },
    until: { date: addDays(from, DAYS - 1) },
  });

  function renderDay(date: string) {
    const own = seats.filter(({ shiftDate }) => shiftDate === date);
    const gap = inWords(
      phrase(isAwayOn(date, absences) ? 'weekSheet.away' : 'weekSheet.noSeat')
    );
    return (
      <tr key={date}>
        <th scope="row">{inWords({ date })}</th>
        {directionSchema.options.map(way => {
          const seat = own.find(({ direction }) => direction === way);
          return seat ? (
            <SeatCell key={way} seat={seat} inWords={inWords} />
          ) : (
            <td key={way} className={classes.gap}>
              {gap}
            </td>
          );
        })}
      </tr>
    );
  }

  return (
    <article className={classes.sheet} lang={language}>
      <header>
        <div>
          <strong>{user.fullName}</strong>
          {inWords(phrase('weekSheet.title', { dates }))}
        </div>
        <div>
          <small>{name}</small>
          {user.staffNumber && (
            <small>
              {inWords(
                phrase('weekSheet.staffNumber', { number: user.staffNumber })
              )}
            </small>
          )}
        </div>
        <img src={logo} alt="Shiftline" />
      </header>
      <table>
        <thead>
          <tr>
            <th scope="col">{inWords(phrase('weekSheet.day'))}</th>
            {directionSchema.options.map(way => (
              <th key={way} scope="col">
                {inWords(phrase(`notices.${way}`))}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{datesFrom(from, DAYS).map(renderDay)}</tbody>
      </table>
      <footer>
        <span>{inWords(phrase('weekSheet.advice'))}</span>
        <b>
          {inWords(
            deskPhone
              ? phrase('weekSheet.changesByPhone', { phone: deskPhone })
              : phrase('weekSheet.changesInPerson')
          )}
        </b>
        {emergencyPhone && (
          <b>
            {inWords(phrase('weekSheet.emergency', { phone: emergencyPhone }))}
          </b>
        )}
        <small>
          {inWords(
            phrase('weekSheet.printed', { when: dateAndTime(now, timezone) })
          )}
        </small>
      </footer>
    </article>
  );
}

export function PrintWeekDialog({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}) {
  const { today } = useOrgTime();
  const { organisation } = useAccount();
  const [chosenFrom, setFrom] = useState<string>();
  const [language, setLanguage] = useState(
    user.language ?? organisation.language
  );
  const record = useRecord(ridersApi.record, user.id);
  const absences = useRecord(adminAbsencesApi.list, user.id);
  // After midnight, this morning's bus home is on yesterday's row.
  const hasNightLeft = record.data?.seats.some(
    ({ shiftDate }) => shiftDate < today
  );
  const firstDate = hasNightLeft ? addDays(today, -1) : today;
  const from = chosenFrom ?? firstDate;
  const sheet = record.data && absences.data && (
    <WeekSheet
      user={user}
      from={from}
      seats={[...record.data.seats, ...record.data.rides]}
      absences={absences.data.items}
      language={language}
    />
  );

  return (
    <Dialog title="Print week" size={680} onClose={onClose}>
      <Group>
        <DateField
          label="Seven days from"
          w={220}
          minDate={firstDate}
          value={from}
          onChange={date => date && setFrom(date)}
        />
        <LanguageSelect
          w={160}
          value={language}
          onChange={code => isLanguage(code) && setLanguage(code)}
        />
      </Group>
      {sheet ?? <LoadingOrError query={record.data ? absences : record} />}
      <Printout>{sheet}</Printout>
      <DialogActions>
        <Button variant="default" onClick={onClose}>
          Done
        </Button>
        <Button
          data-autofocus
          leftSection={<Printer size={16} />}
          disabled={!sheet}
          onClick={() => window.print()}
        >
          Print
        </Button>
      </DialogActions>
    </Dialog>
  );
}

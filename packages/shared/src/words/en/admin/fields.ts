// Adds the faults of the portal’s forms.

import { fields as everyones } from '../fields';
import { refusals } from '../refusals';

export const fields = {
  ...everyones,

  timezone: 'Use a timezone such as Europe/Berlin',
  minutes: 'Use whole minutes from 0 to {{limit}}',
  days: 'Use 1 to {{limit}} days',
  tooManyCodes: 'Use at most {{limit}} codes',
  noWeekday: 'Choose at least one day',
  noJourney: 'Choose a bus to work, a bus home or both',
  datesOutOfOrder: refusals.invalid.datesOutOfOrder,
  endTooEarly: 'End on or after the first date',
  rangeTooLong: 'Choose ten years or less',

  tooManyEmails: 'Use at most {{limit}} addresses',
  dialledNumber: 'Use a number such as +49 30 5550 140',
  answerOrClose: 'Write an answer, or close the report',

  tooFewStops: 'Add at least two stops',
  tooManyStops: 'Use at most {{limit}} stops',
  stopTooEarly: 'Can’t be earlier than the stop before',
  stopNameTaken: 'Another stop on this route has this name',
  replacementOrMeetingPoint:
    'Give either a replacement stop or a meeting point',
  meetingPointPlace: 'Give both coordinates, and only for a meeting point',
  stopRepeated: 'This stop is listed twice',
  seats: 'Use 1 to {{limit}} seats',
  noRider: 'Select a rider',
  riderRepeated: 'Name each rider once',
  tooManyPeople: 'Tick at most {{limit}} people, or select all',
  idsOrFilter: 'Give either userIds or matching',
} as const;

// A rider's week on paper.

export const weekSheet = {
  title: 'Your buses, {{dates}}',
  staffNumber: 'No. {{number}}',
  day: 'Day',
  arrives: 'Arrives {{time}} at {{stop}}',
  noSeat: 'No seat',
  away: 'Away',
  advice:
    'Be at your stop five minutes early. Tell the driver your name, and they will check you in.',
  changesByPhone:
    'To change or cancel a seat, call the transport desk: {{phone}}',
  changesInPerson: 'To change or cancel a seat, ask your transport admin.',
  emergency: 'In an emergency: {{phone}}',
  printed: 'Printed on {{when}}. Later changes aren’t on this sheet.',
} as const;

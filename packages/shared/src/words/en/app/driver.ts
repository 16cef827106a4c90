// What a driver reads.

export const driver = {
  today: {
    trips_one: 'Trip',
    trips_other: 'Trips',
    booked: 'Booked',
    finish: 'Finish',
    running: 'Running now',
    next: 'Next · {{day}}',
    leavesIn: 'Next · leaves in {{minutes}}\u00a0min',
    leavesNow: 'Next · leaves now',
    overdue: 'Due {{minutes}}\u00a0min ago',
    bookedCount: '{{count}}\u00a0booked',
    stopCount: '{{count}}\u00a0stops',
    from: 'from {{stop}}',
    onBoardCount: '{{count}} on board',
    missed: 'Not started',
    earlier: 'Earlier today',
    later: 'Later',
    emptyTitle: 'No trips today',
    emptyMessage: 'Trips appear here when your transport admin assigns them.',
    doneTitle: 'That’s all for today',
  },
  trip: {
    title: 'Trip',
    reassigned: {
      title: 'This trip is no longer yours',
      message: 'Your transport admin has given it to another driver.',
    },
    cancelled: {
      title: 'This trip is cancelled',
      message: 'You don’t need to drive it.',
    },
    backToToday: 'Back to Today',
    headcount: {
      scheduled: 'booked',
      started: 'of {{total}} on board',
      completed: 'of {{total}} checked in',
    },
    boardedShare: 'Riders checked in',
    atStop: 'At this stop now',
    nextStop: 'Next stop',
    gettingOffCount: '{{count}} off',
    boardingAt: 'Boarding at {{stop}}',
    gettingOffAt: 'Getting off at {{stop}}',
    nobodyHere: 'Nobody boards at {{stop}}.',

    allRiders: 'Show all riders',
    fewerRiders: 'Show only this stop’s riders',
    allStops: 'Show all {{count}} stops',
    fewerStops: 'Show fewer stops',
    showQr: 'Show QR',
  },
  passenger: {
    tapToTick: 'Tap to tick',
    absentByAdmin: 'Admin: not on board',
    onBoard: 'On board',
    absent: 'Not checked in',
    unsent: 'Not sent yet',
    byHand: 'By hand\n{{time}}',
    tickRefused: '{{name}}: {{reason}}',
  },
  start: {
    action: 'Start trip',
    opensAt: 'You can start from {{time}}',
    opensOn: 'You can start from {{time}} on {{day}}',
    question: 'Start the {{time}} trip?',
    anotherDue: 'Your next trip is the {{time}}, not this one.',
    pastFinish:
      'It should have finished at {{time}}. Start it only if you are driving it now.',
    confirm: 'Start the {{time}} trip',
    takeOver: 'Take over',
  },
  map: {
    title: 'Route map',
    bus: 'Last reported position of the bus',
    next: 'Next stop, {{number}} of {{total}}',
    stop: 'Stop {{number}} of {{total}}',
    wholeRoute: 'Show the whole route',
    pauseTitle: 'This pauses location sharing',
    pauseMessage:
      'Riders can’t see the bus while another app is open. Come back to Shiftline at the stop.',
    pauseConfirm: 'Pause and open maps',
  },
  end: {
    action: 'End trip',
    title: {
      tapped: 'End this trip?',
      last_stop: 'Last stop. End the trip?',
      starting_another: 'Your {{time}} trip is still running',
    },
    missing_one: '1 rider hasn’t checked in and will be marked a no\u2011show.',
    missing_other:
      '{{count}} riders haven’t checked in and will be marked no\u2011shows.',
    unknown: 'Riders who haven’t checked in will be marked no\u2011shows.',
    nobodyMissing: 'Nobody is left to check in.',
    stopsRemain:
      'The bus hasn’t been seen at the last stop. Is the trip finished, or cut short?',
    finished: 'Finished',
    cutShort: 'Cut short',
    released_one:
      'The 1 rider who isn’t on board is told, and doesn’t count as a no\u2011show.',
    released_other:
      'The {{count}} riders who aren’t on board are told, and don’t count as no\u2011shows.',
    untold:
      'No signal, so riders aren’t told until it’s back. A call may still get through.',
    notReached: 'The bus won’t reach its last stop.',
    confirm: 'End trip now',
    confirmAndStart: 'End it and start this trip',
    keepGoing: 'Keep it running',
    done: 'Trip ended. Location sharing is off.',
    refused: 'The trip couldn’t be ended: {{reason}}',
  },
  early: {
    label_one: '{{minutes}} min early · wait for 1 rider',
    label_other: '{{minutes}} min early · wait for {{count}} riders',
    wait_one:
      'You’re early. Wait at {{stop}} until {{time}}: 1 rider is still to board.',
    wait_other:
      'You’re early. Wait at {{stop}} until {{time}}: {{count}} riders are still to board.',
    left_one:
      'You left {{stop}} early. 1 rider expects the bus there at {{time}}.',
    left_other:
      'You left {{stop}} early. {{count}} riders expect the bus there at {{time}}.',
  },
  walkOn: {
    title: '{{name}} isn’t booked. Let\u00a0on?',
    seatsFree_one: '1 seat is free',
    seatsFree_other: '{{count}} seats are free',
    full: 'No seat is free',
    otherSeat: 'Their seat moves from the {{time}} {{route}}, {{day}}',
    behind: '{{count}} more waiting',
    letOn: 'Let on',
    letOnNamed: 'Let on {{name}}',
    notNow: 'Not now',
    find: 'Let someone on by name',
    name: 'Rider’s name',
    nobodyFound:
      'Nobody of that name on this route needs a seat. Booked riders are under Show all riders.',
    typeMore: 'There may be others. Type more of the name.',
  },
  problem: {
    action: 'Problem',
    title: 'What has happened?',
    delayed: {
      label: 'Delayed',
      note: 'Tell waiting riders: 10, 20 or 30 min',
      question: 'How late will you be?',
      effect: 'Riders who are still to be picked up are told.',
    },
    broken_down: {
      label: 'The bus can’t go on',
      note: 'Riders and the transport desk are told',
      question: 'The bus can’t go on?',
      effect:
        'Riders and the transport desk are told, and waiting riders may switch to another bus.',
      confirm: 'Report it',
    },
    minutes: '{{minutes}} min',
    offline:
      'No signal. A report is saved and sent when it’s back. A call may still get through.',
    open: {
      delayed: 'You reported a delay.',
      delayedBy: 'You reported a delay of {{minutes}}\u00a0min.',
      broken_down: 'Reported: the bus can’t go on.',
    },
    unsent: {
      delayed: 'Not sent yet: a delay.',
      delayedBy: 'Not sent yet: a delay of {{minutes}}\u00a0min.',
      broken_down: 'Not sent yet: the bus can’t go on.',
    },
    sending: 'Your report is on its way.',
    saved:
      'Nobody has been told yet. Your report is sent when there is a signal.',
    withdraw: 'Take back',
    refused: 'Your report wasn’t accepted: {{reason}}',
  },
  refused: {
    title_one: '1 change didn’t count',
    title_other: '{{count}} changes didn’t count',
    advice: 'Your transport admin can correct the record.',
    tick: 'Ticked {{name}}',
    untick: 'Unticked {{name}}',
    end: 'Ended a trip',
    report: 'Reported a problem',
    withdraw: 'Took back a report',
    clear: 'Clear this list',
  },
  unsent_one:
    '1 change is saved on this phone and will be sent when there is a signal.',
  unsent_other:
    '{{count}} changes are saved on this phone and will be sent when there is a signal.',
  sharing: {
    on: 'Sharing location',
    onBriefly: 'Sharing',
    locating: 'Finding location',
    off: 'Not sharing',
    brief: {
      denied: 'Location isn’t allowed',
      approximate: 'Location is only approximate',
      switched_off: 'Location is switched off',
      no_fix: 'No location fix',
      no_signal: 'No signal',
      awaits_take_over: 'Not taken over yet',
      other_phone: 'Another phone is sharing',
      no_phone: 'This phone isn’t sharing',
      overdue: 'The trip should be over',
      finished: 'Sharing has stopped',
    },
    problem: {
      denied:
        'Riders can’t see the bus. Allow location while using the app; it is read only while a trip runs.',
      approximate:
        'Riders can’t see the bus, as Shiftline gets only an approximate location. Allow precise location.',
      switched_off:
        'Location is switched off on this phone, so riders can’t see the bus.',
      no_fix:
        'The phone has no location fix. Check that location is on, and keep the phone near a window.',
      no_signal:
        'No signal, so riders see where the bus last was. Sharing carries on when it’s back.',
      awaits_take_over:
        'This trip is now yours, in {{plate}}. Tap Take over when you set off, so that riders see your bus.',
      other_phone: 'Another phone is sharing this trip’s location.',
      no_phone:
        'This phone isn’t sharing its location. If it is on the bus, share so that riders can follow.',
      overdue:
        'This trip should be over by now. Resume if you are still driving it, or end it.',
      finished:
        'Sharing has stopped, as the route should be done by now. End the trip to finish.',
    },
    allow: 'Allow',
    useThisPhone: 'Share from this phone',
    resume: 'Resume sharing',
    pausedTitle: 'Location sharing is paused',
    pausedBody: 'Riders can’t see the bus. Open Shiftline to carry on.',
  },
  qr: {
    code: 'Check-in code',
    loading: 'Getting a code',
    fresh: 'New code in {{seconds}} s',
    renewing: 'Renewing. This code works for {{seconds}} s more',
    timeLeft: 'Time left for this code',
    withdrawn: {
      title: 'No code without a signal',
      message:
        'A new one appears when the signal is back. Until then, tick riders by hand.',
    },
    refused: {
      title: 'This trip isn’t running',
      message: 'Riders can check in only while you run the trip.',
    },
    leaveAt: 'Leave at {{time}}',
    dueAt: 'Due at {{time}}',
    headcount: '{{onBoard}} of {{total}} on board',
    stillToBoard: '{{count}} still to board here',
    allAboard: 'Everyone here is on board',
    nobodyHere: 'Nobody is booked from here',
    hideTicked: 'Hide ticked',
    justBoarded: '{{name}} is on board',
    stopsAndRiders: 'Stops and riders',
  },
} as const;

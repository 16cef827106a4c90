// Adds the mail that admins and duty addresses get.

import { mail as everyones } from '../mail';

export const mail = {
  ...everyones,
  invitation: {
    ...everyones.invitation,
    purpose: {
      ...everyones.invitation.purpose,
      admin:
        'Set up routes, vehicles, people and trips, and follow each day’s service.',
    },
    inPortal:
      'Open the portal, enter {{email}} and ask for a sign-in code. You can set a password afterwards.',
    link: 'Open the portal',
  },
  duty: {
    broken_down: 'Breakdown: {{trips}}',
    broken_down_withdrawn: 'Going on after all: {{trips}}',
    safety: 'Safety report: {{trips}}',
    safety_withdrawn: 'Safety report taken back: {{trips}}',
    not_started: 'Not started: {{trips}}',
    needsBus_one: '{{count}} rider needs a bus: {{when}}',
    needsBus_other: '{{count}} riders need a bus: {{when}}',
    taxiNotNeeded_one: '{{count}} rider no longer needs a taxi: {{when}}',
    taxiNotNeeded_other: '{{count}} riders no longer need a taxi: {{when}}',
    riderCount_one: '{{count}} rider',
    riderCount_other: '{{count}} riders',
    byDriver: 'The driver reported this at {{time}}.',
    byRider:
      'A rider reported this at {{time}}. Their name and words are in the portal.',
    overdue: 'It is {{minutes}} min overdue.',
    delayReported: 'The driver has reported a delay.',
    riders: 'Riders waiting: {{waiting}}. On board: {{onBoard}}.',
    crew: 'Driver: {{driver}}. Vehicle: {{plate}}.',
    link: 'Open in the portal',
    footnote:
      'Urgent problems go to the duty addresses in Settings, or else to every admin.',
  },
  notice: {
    ...everyones.notice,
    reviewRequests: 'Review requests',
  },
} as const;

export const feed = {
  salutation: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  title: 'News and events',
  empty: { title: 'No news yet', description: 'Company news and events will appear here.' },
  kind: { news: 'News', event: 'Event' },
  timing: {
    ended: 'ended',
    ongoing: 'happening now',
    today: 'today',
    tomorrow: 'tomorrow',
    inDays_one: 'in {{count}} day',
    inDays_other: 'in {{count}} days',
  },
  mustRead: {
    required: 'Must read',
    confirmed: 'Read',
    confirm: 'I have read this',
    confirmedNotice: 'You have confirmed reading this',
  },
  rsvp: {
    title: 'Your response',
    options: { going: 'Going', maybe: 'Maybe', not_going: 'Not going' },
    goingCount_one: '{{count}} person is going',
    goingCount_other: '{{count}} people are going',
    nobodyGoing: 'Nobody is going yet',
  },
  calendar: {
    add: 'Add to calendar',
    added: 'Added to your calendar',
    permissionDenied: {
      title: 'No access to the calendar',
      description: 'Allow it in system settings to add events.',
    },
    noWritableCalendar: {
      title: 'No calendar on this device',
      description: 'Add an account in the calendar app, then try again.',
    },
  },
};

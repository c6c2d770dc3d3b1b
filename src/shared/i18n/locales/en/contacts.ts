export const contacts = {
  searchPlaceholder: 'Name, position or department',
  colleagueCount_one: '{{count, number}} colleague',
  colleagueCount_other: '{{count, number}} colleagues',
  matchCount: '{{count, number}} found',
  formerEmployee: 'Former employee',
  hasLeft: 'No longer works here',
  empty: {
    title: 'No colleagues yet',
    description: 'People appear here once their accounts are approved.',
  },
  placeholder: { title: 'Choose a colleague', description: 'Their contact card will open here.' },
  card: {
    title: 'Contact',
    message: 'Message',
    call: 'Call',
    sendEmail: 'E-mail',
    email: 'E-mail',
    phone: 'Phone',
    department: 'Department',
    birthday: 'Birthday',
    copied: 'Copied',
  },
};

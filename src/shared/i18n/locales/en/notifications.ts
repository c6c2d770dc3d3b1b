export const notifications = {
  bellWithUnread: 'Notifications, some unread',
  unread: 'Unread',
  read: 'Read',
  markRead: 'Mark as read',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'No notifications yet',
    description: 'Updates on your requests, answers and greetings will appear here.',
  },
  permission: {
    undetermined: {
      title: 'Do not miss an update',
      description: 'Get notified about messages, answers and your requests.',
      action: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications are off',
      description: 'To turn them on, open system settings and allow notifications for Artel.',
      action: 'Open settings',
    },
  },
  kindsSection: 'Notify me about',
  kinds: {
    messages: { title: 'Messages', description: 'Direct chats, groups and mentions' },
    requests: { title: 'Requests', description: 'Certificates and insurance' },
    questions: { title: 'Answers', description: 'From management' },
    greetings: { title: 'Greetings', description: 'On your birthday' },
  },
  quietHours: {
    section: 'Do not disturb',
    title: 'Quiet hours',
    description: 'Every day, in your local time',
    startMinute: 'Start',
    endMinute: 'End',
  },
};

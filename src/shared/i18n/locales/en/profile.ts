export const profile = {
  settings: 'Settings',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  version: 'Artel {{version}}',
  currentPassword: 'Current password',
  photo: {
    title: 'Profile photo',
    change: 'Change photo',
    choose: 'Choose a photo',
    uploading: 'Uploading the photo',
    remove: 'Remove photo',
    removeTitle: 'Remove your photo?',
    removeMessage: 'Colleagues will see your initials instead.',
  },
  phone: {
    title: 'Phone',
    add: 'Add',
    label: 'Phone number',
    hint: 'Colleagues see it on your contact card. Leave it empty to hide it.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your drafts and saved data will be removed from this device.',
    unsentMessages_one:
      '{{count}} message has not been sent yet. It will be lost if you sign out now.',
    unsentMessages_other:
      '{{count}} messages have not been sent yet. They will be lost if you sign out now.',
  },
  security: {
    title: 'Security',
    protections: 'How your data is protected',
    transit: {
      title: 'In transit',
      description: 'Everything between your device and the server is encrypted.',
    },
    device: {
      title: 'On this device',
      description: 'Saved messages and drafts are encrypted, and erased when you sign out.',
    },
    chats: {
      title: 'In chats',
      description:
        'Only members can open a chat in Artel. Messages are stored on the company’s server, without end-to-end encryption.',
    },
  },
  changePassword: { title: 'Change password', subtitle: 'Signs you out on other devices' },
  deleteAccount: {
    title: 'Delete account',
    subtitle: 'Erases your personal data',
    erased: {
      title: 'What is erased',
      description: 'Your name, contacts, photo, date of birth, settings and greetings.',
    },
    hrRecords: {
      title: 'What HR keeps',
      description: 'Your requests, the details you entered in them and the documents issued.',
    },
    messages: {
      title: 'What colleagues keep',
      description: 'Messages and questions you sent, without your name.',
    },
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This cannot be undone.',
    deleted: 'Your account was deleted',
  },
};

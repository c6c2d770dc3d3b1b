export const questions = {
  title: 'Question',
  anonymous: 'Anonymous',
  status: { sent: 'Sent', answered: 'Answered' },
  form: {
    subject: 'Subject',
    subjectPlaceholder: 'In a few words',
    body: 'Your question',
    bodyPlaceholder: 'What would you like to know or suggest?',
    anonymous: 'Ask anonymously',
    anonymousHint:
      'Managers, HR and administrators cannot see your name in the app; the server keeps it to deliver the answer.',
    signedHint: 'Managers will see your name next to the question.',
    submit: 'Send question',
  },
  success: {
    title: 'Question sent',
    description: 'We will notify you when management answers.',
    open: 'View question',
  },
  own: {
    title: 'My questions',
    ask: 'Ask a question',
    empty: {
      title: 'No questions yet',
      description: 'Ask management anything, with your name or without it.',
    },
    waiting: 'Waiting for an answer',
  },
  answer: {
    title: 'Management’s answer',
    label: 'Your answer',
    hint: 'The author and other managers will see it',
    submit: 'Send answer',
    sent: 'Answer sent. The author is notified.',
  },
  inbox: {
    title: 'Questions inbox',
    subtitle: 'Questions to management',
    tabs: { sent: 'Unanswered', answered: 'Answered' },
    empty: {
      sent: { title: 'All questions answered', description: 'New questions will appear here.' },
      answered: { title: 'No answers yet', description: 'Answered questions will appear here.' },
    },
    placeholder: { title: 'Choose a question', description: 'Read and answer it here.' },
  },
  errors: {
    questionAlreadySent:
      'This question was already sent, without your latest edits. Find it in My questions.',
    questionAlreadyAnswered: 'This question already has an answer.',
  },
};

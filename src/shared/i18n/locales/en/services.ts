export const services = {
  insurance: { title: 'Medical insurance', description: 'For you and family' },
  certificate: { title: 'Certificate', description: 'Employment, income' },
  question: { title: 'Ask management', description: 'Anonymously, if you wish' },
  workTools: 'Work tools',
  myRequests: 'My requests',
};

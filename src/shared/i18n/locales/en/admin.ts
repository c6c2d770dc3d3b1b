export const admin = {
  title: 'Administration',
  subtitle: 'Accounts, roles and settings',
  errors: { lastAdmin: 'The company needs at least one administrator.' },
};

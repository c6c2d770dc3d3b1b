import { PROGRAMS_MAX_COUNT } from '@domain/admin';

export const admin = {
  title: 'Administration',
  subtitle: 'Accounts, roles and settings',
  peopleSection: 'People',
  registrations: {
    title: 'New accounts',
    subtitle: 'Approve or decline',
    pending: {
      tab: 'Pending',
      emptyTitle: 'Nobody is waiting',
      emptyDescription: 'People who register with a work e-mail will appear here.',
    },
    declined: {
      tab: 'Declined',
      emptyTitle: 'No declined accounts',
      emptyDescription: 'If you decline someone by mistake, you can approve them here.',
    },
    selectAll: 'Select all',
    clearSelection: 'Clear selection',
    approve: 'Approve',
    approveSelected: 'Approve ({{count}})',
    decline: 'Decline',
    declineTitle_one: 'Decline {{count}} account?',
    declineTitle_other: 'Decline {{count}} accounts?',
    declineMessage: 'You can change this later on the Declined tab.',
    results: {
      approve_one: '{{count}} account approved',
      approve_other: '{{count}} accounts approved',
      decline_one: '{{count}} account declined',
      decline_other: '{{count}} accounts declined',
    },
  },
  employees: {
    title: 'Employees',
    subtitle: 'Details, roles and access',
    tabs: { active: 'Active', withRoles: 'With roles', deactivated: 'Deactivated' },
    noDeactivated: {
      title: 'No deactivated accounts',
      description: 'When someone leaves the company, deactivate their account from their card.',
    },
    placeholder: {
      title: 'Choose an employee',
      description: 'Their roles and access will open here.',
    },
  },
  employee: {
    title: 'Employee',
    edit: 'Edit details',
    roles: 'Roles',
    grantAdmin: {
      title: 'Make an administrator?',
      message:
        '{{name}} will be able to approve accounts and change anyone’s roles, including yours.',
      confirm: 'Grant role',
    },
    revokeAdmin: {
      title: 'Revoke the role?',
      message: '{{name}} will lose access to Administration at once.',
      confirm: 'Revoke role',
    },
    deactivate: {
      title: 'Deactivate the account?',
      message: '{{name}} will lose access at once and leave all groups. Their messages stay.',
      confirm: 'Deactivate',
    },
    reactivate: {
      title: 'Reactivate the account?',
      message:
        '{{name}} will regain access and their roles, but will need to be added to groups again.',
      confirm: 'Reactivate',
    },
  },
  roles: {
    editor: { title: 'Editor', description: 'Publishes news and events' },
    hr: { title: 'HR officer', description: 'Processes requests' },
    manager: { title: 'Manager', description: 'Answers questions' },
    admin: { title: 'Administrator', description: 'Manages accounts' },
  },
  company: {
    title: 'Company',
    subtitle: 'Name, domains and time zone',
    name: 'Company name',
    domains: 'Allowed e-mail domains',
    domainsHint: 'One per line. Only addresses at these domains can register or reset a password.',
    timeZone: 'Time zone',
    timeZoneHint: 'Birthdays start at midnight in this time zone.',
    useDeviceTimeZone: 'Use my time zone',
  },
  programs: {
    title: 'Insurance programs',
    subtitle: 'What employees can apply for',
    add: 'Add a program',
    formTitle: 'Program',
    name: { ru: 'Name in Russian', en: 'Name in English' },
    description: { ru: 'Description in Russian', en: 'Description in English' },
    deleteTitle: 'Delete the program?',
    deleteMessage: 'Employees will no longer be able to choose it. Existing requests stay.',
    empty: {
      title: 'No programs yet',
      description: 'Add one so that employees can apply for medical insurance.',
    },
  },
  audit: {
    title: 'Audit log',
    subtitle: 'Who changed what, and when',
    empty: {
      title: 'No changes yet',
      description: 'Administrators’ actions will appear here.',
    },
    actions: {
      approve: 'Account approved',
      decline: 'Account declined',
      updateEmployee: 'Details changed',
      grantRole: 'Role granted: {{role}}',
      revokeRole: 'Role revoked: {{role}}',
      deactivate: 'Account deactivated',
      reactivate: 'Account reactivated',
      updateDomains: 'E-mail domains changed',
      updateCompany: 'Company settings changed',
      updateInsurancePrograms: 'Insurance programs changed',
    },
  },
  errors: {
    lastAdmin: 'This is the last administrator. Give the role to someone else first.',
    domainInvalid: 'Enter domains like company.com, one per line',
    timeZoneInvalid: 'Enter a zone like Europe/Moscow',
    tooManyPrograms: `A company can have up to ${PROGRAMS_MAX_COUNT} programs.`,
  },
};

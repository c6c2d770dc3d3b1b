import { CODE_LENGTH, CODE_LIFETIME_MINUTES, PASSWORD_MIN_LENGTH } from '@domain/accounts';

export const auth = {
  tagline: 'News, services and colleagues in one place',
  switchLanguage: 'Language: English. Switch to Russian',
  email: 'Work e-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: `At least ${PASSWORD_MIN_LENGTH} characters`,
  passwordChanged: 'Password changed',
  signIn: 'Sign in',
  signOut: 'Sign out',
  forgotPassword: 'Forgot password?',
  newHere: 'New here?',
  register: 'Register',
  signedOutByPasswordChange: 'Your password was changed. Sign in again.',
  requestCode: {
    register: {
      title: 'Create an account',
      description: 'We will send a code to your work e-mail.',
    },
    resetPassword: {
      title: 'Reset your password',
      description: 'We will e-mail you a code to set a new password.',
    },
    submit: 'Send code',
  },
  verifyCode: {
    title: 'Check your e-mail',
    description: `We sent a code to {{email}}. It is valid for ${CODE_LIFETIME_MINUTES} minutes.`,
    code: 'Verification code',
    submit: 'Continue',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'A new code is on its way',
  },
  details: {
    title: 'Tell us about yourself',
    description: 'This is how colleagues will find you.',
    fullName: 'First and last name',
    position: 'Position',
    department: 'Department',
    birthDateHint: 'Colleagues see the day and month, never the year',
    submit: 'Create account',
  },
  resetPassword: {
    title: 'Choose a new password',
    description: 'You already have an account. A new password signs you out on other devices.',
    submit: 'Save password',
  },
  status: {
    pending: {
      title: 'Pending approval',
      description:
        'An administrator is checking your details. We will e-mail you as soon as you have access.',
    },
    declined: {
      title: 'Registration declined',
      description:
        'An administrator did not approve this account. If that is a mistake, contact HR.',
    },
    deactivated: {
      title: 'Account deactivated',
      description:
        'You no longer have access, and company data was removed from this device. If that is a mistake, contact HR.',
    },
  },
  errors: {
    workEmailRequired: 'Use your work e-mail',
    codeIncomplete: `Enter all ${CODE_LENGTH} digits`,
    codeIncorrect: 'Wrong code. Check the latest e-mail.',
    codeExpired: 'This code no longer works. Send a new one.',
    codeAttemptsExceeded: 'Too many wrong attempts. Send a new code.',
    codeDailyLimitExceeded: 'Too many codes for this address. Try again tomorrow.',
    mailFailed: 'We could not send the e-mail. Try again in a moment.',
    passwordTooShort: `Use at least ${PASSWORD_MIN_LENGTH} characters`,
    credentialsIncorrect: 'Wrong e-mail or password',
    passwordIncorrect: 'Wrong password',
    recentSignInRequired: 'This took too long. Sign out and start again.',
  },
};

import type { ErrorReason } from '@domain/errors';

import * as english from './locales/en';
import * as russian from './locales/ru';

/** Each feature translates its own error reasons; the app looks all of them up as `errors.<reason>`. */
function collectErrors(sections: typeof english | typeof russian): Record<ErrorReason, string> {
  return {
    ...sections.admin.errors,
    ...sections.auth.errors,
    ...sections.chats.errors,
    ...sections.common.errors,
    ...sections.editor.errors,
    ...sections.greetings.errors,
    ...sections.questions.errors,
    ...sections.requests.errors,
  };
}

export const en = { ...english, errors: collectErrors(english) };
export const ru = { ...russian, errors: collectErrors(russian) };

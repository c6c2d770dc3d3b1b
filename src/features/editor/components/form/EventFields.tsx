import { useTranslation } from 'react-i18next';

import { DateTimeField, FormField } from '@/shared/forms';
import type { EventDetails } from '@domain/posts';

import { PostTextField } from './PostTextField';
import type { PostFormState } from '../../hooks/usePostForm';

export function EventFields({ form, event }: { form: PostFormState; event: EventDetails }) {
  const { t } = useTranslation();
  const startLabel = t('editor.form.eventStart');
  const endLabel = t('editor.form.eventEnd');

  /** Keeps a valid duration when the start moves. */
  function moveEnd(start: number) {
    const end = event.end > event.start ? start + (event.end - event.start) : event.end;
    form.setValue('eventEnd', end, { shouldValidate: true });
  }

  return (
    <>
      <FormField control={form.control} name="eventStart" title={startLabel}>
        {({ onChange }) => (
          <DateTimeField
            label={startLabel}
            value={event.start}
            onChange={(start) => {
              onChange(start);
              moveEnd(start);
            }}
          />
        )}
      </FormField>
      <FormField control={form.control} name="eventEnd" title={endLabel}>
        {({ onChange }) => <DateTimeField label={endLabel} value={event.end} onChange={onChange} />}
      </FormField>
      <PostTextField form={form} name="place" />
    </>
  );
}

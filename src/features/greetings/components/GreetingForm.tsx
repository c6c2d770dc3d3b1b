import { useTranslation } from 'react-i18next';

import { type Contact, ContactSummary } from '@/features/contacts';
import { FormContent, FormTextField, useAppForm } from '@/shared/forms';
import { Banner, Button, ScrollContent, SuccessState } from '@/shared/ui';
import { getFirstName } from '@domain/employees';
import { GREETING_MAX_LENGTH, sendGreetingSchema } from '@domain/greetings';

import { GreetingCard } from './GreetingCard';
import { GreetingSuggestions } from './GreetingSuggestions';
import { sendGreeting } from '../api/greetingsApi';
import { useSentGreetings } from '../hooks/useGreetings';

export function GreetingForm({ recipient }: { recipient: Contact }) {
  const { t } = useTranslation();
  const firstName = getFirstName(recipient.fullName);
  const sentGreeting = useSentGreetings().find(({ toId }) => toId === recipient.id);
  const form = useAppForm({
    schema: sendGreetingSchema,
    defaultValues: { toId: recipient.id, text: '' },
    onSubmit: sendGreeting,
  });

  function appendSuggestion(suggestion: string) {
    const text = `${form.getValues('text').trim()} ${suggestion}`.trim();
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
  }

  if (form.formState.isSubmitSuccessful) {
    return (
      <SuccessState
        icon="gift"
        tint="pink"
        title={t('greetings.success.title')}
        description={t('greetings.success.description', { name: firstName })}
      />
    );
  }

  // The listener can report this form's own greeting before the call returns.
  if (sentGreeting && !form.isSubmitting) {
    return (
      <ScrollContent>
        <ContactSummary contact={recipient} />
        <Banner
          icon="checkmark-circle"
          tint="green"
          title={t('errors.alreadyCongratulated')}
          description={t('greetings.oncePerYear')}
        />
        <GreetingCard greeting={sentGreeting} />
      </ScrollContent>
    );
  }

  return (
    <FormContent
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <Button
          label={t('greetings.form.submit')}
          icon="gift"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ContactSummary contact={recipient} />
      <FormTextField
        control={form.control}
        name="text"
        label={t('greetings.form.text')}
        labelVariant="overline"
        placeholder={t('greetings.form.placeholder')}
        maxLength={GREETING_MAX_LENGTH}
        multiline
      />
      <GreetingSuggestions recipientName={firstName} onSelect={appendSuggestion} />
    </FormContent>
  );
}

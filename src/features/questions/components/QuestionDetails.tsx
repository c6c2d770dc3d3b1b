import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/shared/i18n';
import { Card, LinkedText, Section, Text } from '@/shared/ui';
import type { InboxQuestion } from '@domain/questions';

import { Byline, QuestionByline } from './Byline';

/** A question and its answer, as both the author and a manager see them. */
export function QuestionDetails({ question }: { question: InboxQuestion }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { subject, body, answer, answeredBy, answeredAt } = question;

  return (
    <>
      <Card>
        <QuestionByline question={question} />
        <Text role="heading" variant="title">
          {subject}
        </Text>
        <Text selectable variant="reading">
          <LinkedText text={body} />
        </Text>
      </Card>
      {answer !== null && answeredAt !== null && (
        <Section title={t('questions.answer.title')}>
          <Card>
            <Byline employeeId={answeredBy} dateText={formatDateTime(answeredAt)} />
            <Text selectable variant="reading">
              <LinkedText text={answer} />
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}

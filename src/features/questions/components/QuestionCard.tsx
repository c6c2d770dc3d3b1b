import { View } from 'react-native';

import { Card, Text } from '@/shared/ui';
import type { InboxQuestion } from '@domain/questions';

import { QuestionByline } from './Byline';

interface QuestionCardProps {
  question: InboxQuestion;
  isSelected?: boolean;
  onPress: (questionId: string) => void;
}

export function QuestionCard({ question, isSelected, onPress }: QuestionCardProps) {
  return (
    <Card padding="md" isSelected={isSelected} onPress={() => onPress(question.id)}>
      <QuestionByline question={question} />
      <View>
        <Text variant="headline" numberOfLines={2}>
          {question.subject}
        </Text>
        <Text variant="label" weight="regular" color="muted" numberOfLines={2}>
          {question.body}
        </Text>
      </View>
    </Card>
  );
}

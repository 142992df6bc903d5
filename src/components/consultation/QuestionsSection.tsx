import { useNavigation } from '@react-navigation/native';

import { canAddQuestion, QUESTION_LIMIT_TEXT } from '../../domain/summary/questionDraft';
import { SECTION_TITLES } from '../../domain/summary/wording';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';
import { Caption } from './Caption';
import type { InteractiveSectionProps } from './sectionProps';

export function QuestionsSection({
  summary: { questions },
  isDoctorView,
}: InteractiveSectionProps) {
  const navigation = useNavigation();
  const openForm = (questionId?: string) =>
    navigation.navigate('DoctorQuestionForm', { questionId });

  if (isDoctorView) {
    if (questions.length === 0) return null;
    return (
      <Card title={SECTION_TITLES.questions}>
        {questions.map(({ id, text }, index) => (
          <AppText key={id}>{`${index + 1}. ${text}`}</AppText>
        ))}
      </Card>
    );
  }
  return (
    <>
      <SectionHeading title={SECTION_TITLES.questions} />
      {questions.length === 0 && (
        <AppText tone="muted">Note what you want to ask. It prints with your report.</AppText>
      )}
      {questions.map(({ id, text }) => (
        <ListRow
          key={id}
          title={text}
          accessibilityHint="Edit or delete"
          onPress={() => openForm(id)}
        />
      ))}
      {canAddQuestion(questions) ? (
        <ActionButton icon="add" label="Add a question" onPress={() => openForm()} />
      ) : (
        <Caption text={QUESTION_LIMIT_TEXT} />
      )}
    </>
  );
}

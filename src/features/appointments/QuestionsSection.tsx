import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import type { Question } from '../../domain/records';
import { listQuestions } from '../../store/appointments';
import { setQuestionAsked } from '../../store/appointmentWrites';
import { Card, RowGroup } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { usePlatform } from '../../ui/PlatformContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { QuestionEntry } from './QuestionEntry';

const QuestionRow = observer(function QuestionRow({ question }: { question: Question }) {
  const binderStore = useBinderStore();
  const { haptics } = usePlatform();
  const reportWrite = useWriteFeedback();
  const { id, text, isAsked } = question;
  const statusText = isAsked ? 'Asked' : 'Not asked yet';
  const toggleQuestion = () => {
    if (reportWrite(setQuestionAsked(binderStore, id, !isAsked))) haptics.play('selection');
  };
  return (
    <CheckRow
      title={text}
      label={`${text}, ${statusText}`}
      isChecked={isAsked}
      check={binderStore.canEdit ? { label: `Asked: ${text}`, onPress: toggleQuestion } : undefined}
    >
      {!binderStore.canEdit && (
        <Text variant="secondary" color="textSecondary">
          {statusText}
        </Text>
      )}
    </CheckRow>
  );
});

export const QuestionsSection = observer(function QuestionsSection({
  appointmentId,
}: {
  appointmentId: string;
}) {
  const binderStore = useBinderStore();
  const questions = listQuestions(binderStore, appointmentId);
  const askedCount = questions.filter(({ isAsked }) => isAsked).length;
  return (
    <Section
      title="Questions to ask"
      action={
        questions.length > 0 && (
          <Text variant="secondary" color="textSecondary">
            {askedCount} of {questions.length} asked
          </Text>
        )
      }
    >
      {questions.length > 0 || binderStore.canEdit ? (
        <RowGroup>
          {questions.map((question) => (
            <QuestionRow key={question.id} question={question} />
          ))}
          {binderStore.canEdit && <QuestionEntry key="entry" appointmentId={appointmentId} />}
        </RowGroup>
      ) : (
        <Card>
          <Text color="textSecondary">No questions yet.</Text>
        </Card>
      )}
    </Section>
  );
});

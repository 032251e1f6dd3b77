import {
  findAnswer,
  isBlankAnswer,
  listVisibleQuestions,
  type Question,
  type SurveyResponse,
  type VisitReview,
} from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeMediaCounts } from '@/components/media/media-grid';
import { SectionHeader } from '@/ui/headers';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { AnswerRow } from './answer-row';
import {
  listAnswerMediaIds,
  listSubmissions,
  useAnswerFormat,
  type Submission,
} from './answer-texts';
import { ProductTable } from './product-table';
import { ReviewFiles } from './review-files';
import { WebAnswers } from './web-answers';

interface QuestionAnswerProps {
  review: VisitReview;
  response: SurveyResponse;
  question: Question;
}

function QuestionAnswer({ review, response, question }: QuestionAnswerProps) {
  const { answers } = response;
  const formatAnswer = useAnswerFormat();
  const answer = findAnswer(answers, question.id);
  const mediaIds = listAnswerMediaIds(question, answers);

  if (question.products) {
    const previous = review.previousAnswers.find(
      ({ templateId }) => templateId === response.templateId,
    );
    return <ProductTable question={question} answers={answers} previous={previous} />;
  }
  if (mediaIds.length > 0) {
    return (
      <Column gap="sm" style={styles.photos}>
        <Text variant="bodySmall" color="textSecondary">
          {question.label}
        </Text>
        <ReviewFiles review={review} mediaIds={mediaIds} />
      </Column>
    );
  }
  return (
    <AnswerRow
      label={question.label}
      text={formatAnswer(answer, question)}
      isBlank={isBlankAnswer(answer)}
      isZeroSales={question.zeroSalesFlag && answer === 0}
    />
  );
}

function SubmissionSection({ review, response, template }: Submission & { review: VisitReview }) {
  const { t } = useTranslation();
  const { title, kind, version, questions } = template;
  return (
    <View>
      <SectionHeader
        title={title}
        trailing={kind === 'web' ? t('review.webSurvey') : t('review.version', { version })}
      />
      {kind === 'web' ? (
        <WebAnswers answers={response.answers} />
      ) : (
        listVisibleQuestions(questions, response.answers).map((question) => (
          <QuestionAnswer
            key={question.id}
            review={review}
            response={response}
            question={question}
          />
        ))
      )}
    </View>
  );
}

export function ReviewAnswers({ review }: { review: VisitReview }) {
  return listSubmissions(review).map((submission) => (
    <SubmissionSection key={submission.response.id} review={review} {...submission} />
  ));
}

export function UnsubmittedSurveys({ review }: { review: VisitReview }) {
  const { t } = useTranslation();
  const { visit, responses, templates } = review;
  const unsubmittedTemplates = templates.filter(
    ({ id }) => !responses.some(({ templateId }) => templateId === id),
  );
  if (unsubmittedTemplates.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('review.notSubmitted')}
        trailing={t('common.surveyCount', { count: unsubmittedTemplates.length })}
      />
      {unsubmittedTemplates.map(({ id, title }) => {
        const isRequired = visit.requiredTemplateIds.includes(id);
        const text = t(isRequired ? 'review.required' : 'review.optional');
        return <AnswerRow key={id} label={title} text={text} isBlank={!isRequired} />;
      })}
    </View>
  );
}

/** The files that no submitted answer shows. */
export function ReviewEvidence({ review }: { review: VisitReview }) {
  const { t } = useTranslation();
  const answerMediaIds = listSubmissions(review).flatMap(({ response, template }) =>
    template.questions.flatMap((question) => listAnswerMediaIds(question, response.answers)),
  );
  const items = review.mediaItems.filter(({ id }) => !answerMediaIds.includes(id));
  if (items.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('review.evidence')} trailing={describeMediaCounts(t, items)} />
      <ReviewFiles review={review} mediaIds={items.map(({ id }) => id)} />
    </View>
  );
}

const styles = StyleSheet.create({ photos: { paddingVertical: 5 } });

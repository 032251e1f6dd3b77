import {
  findAnswer,
  findProductAnswer,
  flattenWebAnswers,
  groupBy,
  isBlankAnswer,
  MAX_TEXT_ANSWER_LENGTH,
  NOT_ON_SHELF,
  splitIntoBatches,
  type Answers,
  type QuestionProduct,
  type SurveyTemplate,
} from '@field-visit/domain';
import { anyOf } from '../../../database/expressions';
import { selectVisitIdentities, type Report, type VisitIdentity } from '../report';
import type { ReportTexts } from '../texts/en';
import { readDays } from './days';
import { defineTable, type CellValue } from './table';
import { createTemplateLoader } from './template-versions';

const VISITS_PER_BATCH = 40;

interface Field {
  label: string;
  product?: QuestionProduct;
  answer: unknown;
}

interface AnswerRow {
  visit: VisitIdentity;
  template: SurveyTemplate;
  field: Field;
}

function listFields(template: SurveyTemplate, answers: Answers): Field[] {
  if (template.kind === 'web') {
    return flattenWebAnswers(answers).map(([path, answer]) => ({
      label: path.join(' / ').slice(0, MAX_TEXT_ANSWER_LENGTH),
      answer,
    }));
  }
  return template.questions.flatMap(({ id, label, products }): Field[] => {
    if (!products) return [{ label, answer: findAnswer(answers, id) }];
    return products.map((product) => ({
      label,
      product,
      answer: findProductAnswer(answers, id, product.id),
    }));
  });
}

/** A photo question's answer is its number of photos. */
function toCellValue({ answer, product }: Field, texts: ReportTexts): CellValue {
  if (typeof answer === 'number') return answer;
  if (typeof answer === 'boolean') return answer ? texts.yes : texts.no;
  if (Array.isArray(answer)) return answer.length;
  if (product && answer === NOT_ON_SHELF) return texts.notOnShelf;
  return String(answer).slice(0, MAX_TEXT_ANSWER_LENGTH);
}

async function getResponsesByVisit({ database }: Report, visits: VisitIdentity[]) {
  const responses = await database
    .selectFrom('surveyResponses')
    .select(['visitId', 'templateId', 'templateVersion', 'answers'])
    .where('visitId', '=', anyOf(visits.map(({ visitId }) => visitId)))
    .orderBy('submittedAt')
    .orderBy('id')
    .execute();
  return groupBy(responses, ({ visitId }) => visitId);
}

async function* readVisitBatches(report: Report): AsyncGenerator<VisitIdentity[]> {
  const days = readDays(report, (dayQuery) => selectVisitIdentities(dayQuery).execute());
  for await (const visits of days) yield* splitIntoBatches(visits, VISITS_PER_BATCH);
}

async function* readAnswerRows(report: Report): AsyncGenerator<AnswerRow[]> {
  const loadTemplate = createTemplateLoader(report.database);
  for await (const visits of readVisitBatches(report)) {
    const responsesByVisit = await getResponsesByVisit(report, visits);
    const rows: AnswerRow[] = [];
    for (const visit of visits) {
      for (const response of responsesByVisit.get(visit.visitId) ?? []) {
        const template = await loadTemplate(response);
        for (const field of listFields(template, response.answers)) {
          if (!isBlankAnswer(field.answer)) rows.push({ visit, template, field });
        }
      }
    }
    yield rows;
  }
}

export const answersTable = defineTable('answers', readAnswerRows, [
  { heading: 'survey', width: 22, getValue: ({ template }) => template.title },
  { heading: 'version', width: 10, getValue: ({ template }) => template.version },
  { heading: 'question', width: 34, getValue: ({ field }) => field.label },
  { heading: 'product', width: 30, getValue: ({ field }) => field.product?.name ?? null },
  { heading: 'productCode', width: 20, getValue: ({ field }) => field.product?.code ?? null },
  { heading: 'answer', width: 18, getValue: ({ field }, texts) => toCellValue(field, texts) },
]);

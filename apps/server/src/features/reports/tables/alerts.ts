import type { VisitQuery } from '../../visits/visit-query';
import { selectVisitIdentities, toLocalTime, type Report } from '../report';
import type { ReportTexts } from '../texts/en';
import { readDays } from './days';
import { defineTable } from './table';
import { createTemplateLoader } from './template-versions';

function listAlerts(visitQuery: VisitQuery, timeZone: string) {
  return selectVisitIdentities(visitQuery)
    .innerJoin('alerts', 'alerts.visitId', 'visits.id')
    .innerJoin('surveyResponses', 'surveyResponses.id', 'alerts.responseId')
    .leftJoin('users as reviewers', 'reviewers.id', 'alerts.acknowledgedBy')
    .select(['templateId', 'templateVersion', 'questionId', 'productId', 'resolvedAt'])
    .select('reviewers.fullName as reviewerName')
    .select(toLocalTime('alerts.createdAt', timeZone).as('localTime'))
    .orderBy('alerts.createdAt')
    .orderBy('alerts.id')
    .execute();
}

async function* readAlertRows(report: Report) {
  const loadTemplate = createTemplateLoader(report.database);
  for await (const alerts of readDays(report, (dayQuery) =>
    listAlerts(dayQuery, report.timeZone),
  )) {
    const rows = [];
    for (const alert of alerts) {
      const template = await loadTemplate(alert);
      const question = template.questions.find(({ id }) => id === alert.questionId);
      const product = question?.products?.find(({ id }) => id === alert.productId);
      rows.push({ visit: alert, alert, template, question, product });
    }
    yield rows;
  }
}

function describeStatus(
  { resolvedAt, reviewerName }: { resolvedAt: string | null; reviewerName: string | null },
  { alertStatus }: ReportTexts,
): string {
  if (resolvedAt) return alertStatus.resolved;
  return reviewerName ? alertStatus.acknowledged : alertStatus.open;
}

export const alertsTable = defineTable('alerts', readAlertRows, [
  { heading: 'alert', width: 12, getValue: (_row, texts) => texts.zeroSales },
  { heading: 'survey', width: 22, getValue: ({ template }) => template.title },
  { heading: 'question', width: 34, getValue: ({ question }) => question?.label ?? null },
  { heading: 'product', width: 30, getValue: ({ product }) => product?.name ?? null },
  { heading: 'receivedAt', width: 17, type: 'dateTime', getValue: ({ alert }) => alert.localTime },
  { heading: 'status', width: 15, getValue: ({ alert }, texts) => describeStatus(alert, texts) },
  { heading: 'acknowledgedBy', width: 22, getValue: ({ alert }) => alert.reviewerName },
]);

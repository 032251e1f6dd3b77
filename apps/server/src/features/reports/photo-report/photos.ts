import { ApiError, MAX_REPORT_PHOTO_COUNT } from '@field-visit/domain';
import { selectVisitIdentities, selectVisits, toLocalTime, type Report } from '../report';
import { createTemplateLoader } from '../tables/template-versions';

export type Photo = Awaited<ReturnType<typeof listPhotos>>[number];

function selectPhotos(report: Report) {
  return selectVisitIdentities(selectVisits(report, report))
    .innerJoin('mediaItems', 'mediaItems.visitId', 'visits.id')
    .where('mediaItems.kind', '=', 'photo')
    .where('mediaItems.deletedAt', 'is', null)
    .clearOrderBy();
}

async function requirePhotoLimit(report: Report): Promise<void> {
  const query = selectPhotos(report).offset(MAX_REPORT_PHOTO_COUNT).limit(1);
  if (await query.executeTakeFirst()) {
    throw new ApiError(
      'limit_exceeded',
      `A photo report holds at most ${MAX_REPORT_PHOTO_COUNT} photos. Narrow the range or filter`,
      { limit: MAX_REPORT_PHOTO_COUNT },
    );
  }
}

/** By store, then by time. Throws `limit_exceeded` above `MAX_REPORT_PHOTO_COUNT`. */
export async function listPhotos(report: Report) {
  await requirePhotoLimit(report);
  const rows = await selectPhotos(report)
    .leftJoin('surveyResponses', (join) =>
      join
        .onRef('surveyResponses.id', '=', 'mediaItems.responseId')
        .onRef('surveyResponses.visitId', '=', 'visits.id'),
    )
    .select(['mediaItems.id', 'mediaItems.kind', 'sha256', 'visits.storeId', 'address'])
    .select(['questionId', 'templateId', 'templateVersion'])
    .select(toLocalTime('capturedAt', report.timeZone).as('localTime'))
    .orderBy('stores.chain')
    .orderBy('stores.name')
    .orderBy('stores.id')
    .orderBy('capturedAt')
    .orderBy('mediaItems.id')
    .execute();

  const loadTemplate = createTemplateLoader(report.database);
  const photos = [];
  for (const { questionId, templateId, templateVersion, ...photo } of rows) {
    const template =
      templateId && templateVersion ? await loadTemplate({ templateId, templateVersion }) : null;
    const question = template?.questions.find(({ id }) => id === questionId);
    photos.push({ ...photo, questionLabel: question?.label });
  }
  return photos;
}

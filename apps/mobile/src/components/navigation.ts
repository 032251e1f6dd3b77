import type { AppImportKind, CalendarDate, MediaItem } from '@field-visit/domain';
import { router } from 'expo-router';

// `navigate`, unlike `push`, opens one screen for a double tap.

export function openOwnVisit(visitId: string): void {
  router.navigate(`/visits/${visitId}`);
}

export function openPromoterDay(promoterId: string, date: CalendarDate): void {
  router.navigate({ pathname: `/promoters/${promoterId}`, params: { date } });
}

export function openSurvey(visitId: string, templateId: string): void {
  router.navigate(`/visits/${visitId}/surveys/${templateId}`);
}

export function openCamera(visitId: string, question?: { templateId: string; questionId: string }) {
  router.navigate({ pathname: `/visits/${visitId}/camera`, params: question });
}

export function openOwnMediaItem({ id, visitId }: MediaItem): void {
  router.navigate(`/visits/${visitId}/media/${id}`);
}

export function openImport(kind: AppImportKind): void {
  router.navigate({ pathname: '/import', params: { kind } });
}

export function openReview(visitId: string): void {
  router.navigate(`/reviews/${visitId}`);
}

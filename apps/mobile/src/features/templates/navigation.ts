import { router } from 'expo-router';

export function openTemplate(templateId: string): void {
  router.navigate(`/templates/${templateId}`);
}

export function openTemplateCopy(sourceId: string): void {
  router.navigate({ pathname: '/templates/new', params: { sourceId } });
}

import type { SurveyTemplate } from '@field-visit/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchivableList } from '@/components/archivable-list';
import { SaveError } from '@/components/error-states';
import { LibraryLayout } from '@/components/library-layout';
import { useSearch } from '@/components/use-search';
import { saveTemplate } from '@/data/actions/catalog';
import { useUserRuntime } from '@/data/contexts';
import { useTemplates } from '@/data/templates';
import { useAction } from '@/data/use-action';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { MenuSheet, type MenuAction } from '@/ui/menu-sheet';
import { openTemplate, openTemplateCopy } from './navigation';
import { TemplateRow } from './template-row';

const getTitle = (template: SurveyTemplate) => template.title;

export function TemplatesScreen() {
  const { t } = useTranslation();
  const { localStore } = useUserRuntime();
  const { query, templates } = useTemplates();
  const [searchText, setSearchText] = useState('');
  const [menuTemplate, setMenuTemplate] = useState<SurveyTemplate | null>(null);
  const sortedTemplates = useMemo(
    () => [...templates].sort((first, second) => first.title.localeCompare(second.title)),
    [templates],
  );
  const matchingTemplates = useSearch(sortedTemplates, getTitle, searchText);
  const toggleArchived = useAction((template: SurveyTemplate) =>
    saveTemplate(localStore, { ...template, archived: !template.archived }, template.updatedAt),
  );

  function listActions(template: SurveyTemplate): MenuAction[] {
    const archiveAction = template.archived ? 'restore' : 'archive';
    return [
      { label: t('templates.edit'), icon: Pencil, onSelect: () => openTemplate(template.id) },
      {
        label: t('templates.duplicate'),
        icon: Copy,
        onSelect: () => openTemplateCopy(template.id),
      },
      {
        label: t(`archive.${archiveAction}`),
        description: t(`templates.${archiveAction}Hint`),
        icon: template.archived ? ArchiveRestore : Archive,
        onSelect: () => toggleArchived.run(template),
      },
    ];
  }

  const isEmpty = templates.length === 0;
  const activeCount = templates.filter((template) => !template.archived).length;
  const search = { label: t('templates.search'), value: searchText, onChange: setSearchText };
  return (
    <LibraryLayout
      section="surveys"
      query={query}
      errorTitle={t('templates.loadFailed')}
      overline={t('templates.activeCount', { count: activeCount })}
      search={isEmpty ? undefined : search}
    >
      <ArchivableList
        records={matchingTemplates}
        renderRow={(template, hasDivider) => (
          <TemplateRow template={template} hasDivider={hasDivider} onOpenMenu={setMenuTemplate} />
        )}
        archivedTitle={t('templates.archivedSection')}
        describeCount={(count) => t('common.surveyCount', { count })}
        emptyState={
          <EmptyState
            icon={isEmpty ? ClipboardList : SearchX}
            title={t(isEmpty ? 'templates.emptyTitle' : 'templates.noMatchTitle')}
            message={t(isEmpty ? 'templates.emptyMessage' : 'templates.noMatchMessage')}
          />
        }
        query={query}
      />
      <ActionBar>
        <SaveError error={toggleArchived.error} />
        <Button
          icon={Plus}
          label={t('templates.newSurvey')}
          onPress={() => router.navigate('/templates/new')}
        />
      </ActionBar>
      <MenuSheet
        title={menuTemplate?.title ?? ''}
        actions={menuTemplate ? listActions(menuTemplate) : []}
        isOpen={menuTemplate !== null}
        onClose={() => setMenuTemplate(null)}
      />
    </LibraryLayout>
  );
}

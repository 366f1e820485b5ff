import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterPills, ListRow, QueryList, Screen } from '../../components/index.js';
import { getStableTone } from '../../utils/tones.js';
import { useCourses } from './queries.js';

function renderCourse({ id, title, description }) {
  return (
    <ListRow
      icon="book-open-page-variant-outline"
      tone={getStableTone(title)}
      title={title}
      subtitle={description}
      subtitleLineCount={2}
      onPress={() => router.push(`/catalog/${id}`)}
    />
  );
}

export function CatalogScreen() {
  const { t } = useTranslation();
  const [active, setActive] = useState(true);
  const coursesQuery = useCourses({ active });
  const createAction = { label: t('courses.newCourse'), icon: 'plus', onPress: () => router.push('/course-form') };
  const filterOptions = [
    { value: true, label: t('courses.current') },
    { value: false, label: t('courses.archived') },
  ];

  const emptyState = active ? (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('courses.noCoursesTitle')}
      message={t('courses.noCoursesMessage')}
      action={createAction}
    />
  ) : (
    <EmptyState icon="archive-outline" title={t('courses.noArchivedTitle')} message={t('courses.archiveHint')} />
  );

  return (
    <Screen
      title={t('courses.catalog')}
      subtitle={t('courses.catalogHint')}
      floatingAction={coursesQuery.data?.length ? createAction : null}
    >
      <QueryList
        query={coursesQuery}
        renderItem={renderCourse}
        header={<FilterPills options={filterOptions} value={active} onChange={setActive} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DetailSkeleton,
  EmptyState,
  HeaderButton,
  Notice,
  Pill,
  QueryList,
  QueryView,
  Screen,
  Text,
} from '../../components/index.js';
import { navigateBack } from '../../utils/navigation.js';
import { BatchCard } from './BatchCard.js';
import { BatchFee } from './BatchFee.js';
import { CatalogMenu } from './CatalogMenu.js';
import { useCatalogActions, useCourse, useCourseBatches } from './queries.js';

function CourseMenu({ course, onClose }) {
  const { saveCourse, deleteCourse } = useCatalogActions();
  return (
    <CatalogMenu
      name={course.title}
      isActive={course.active}
      onClose={onClose}
      onEdit={() => router.push(`/course-form?courseId=${course.id}`)}
      onSetActive={(active) => saveCourse({ ...course, courseId: course.id, active })}
      onDelete={() => deleteCourse(course.id).then(navigateBack)}
    />
  );
}

function BatchMenu({ batch, onClose }) {
  const { t } = useTranslation();
  const { saveBatch, deleteBatch } = useCatalogActions();
  const feePlanItem = {
    icon: 'calendar-multiple',
    title: t('courses.feePlan'),
    subtitle: t('courses.feePlanHint'),
    requiresNetwork: true,
    onPress: () => router.push(`/fee-plans/${batch.id}`),
  };

  return (
    <CatalogMenu
      name={batch.name}
      isActive={batch.active}
      extraItems={[feePlanItem]}
      onClose={onClose}
      onEdit={() => router.push(`/batch-form?batchId=${batch.id}`)}
      onSetActive={(active) => saveBatch({ ...batch, batchId: batch.id, active })}
      onDelete={() => deleteBatch(batch.id)}
    />
  );
}

function CourseSummary({ course }) {
  const { t } = useTranslation();
  return (
    <>
      {course.active ? null : (
        <Notice
          tone="warning"
          icon="archive-outline"
          title={t('courses.archived')}
          message={t('courses.archiveHint')}
        />
      )}
      {course.description ? (
        <Card gap="xs">
          <Text variant="captionStrong" color="textSecondary">
            {t('courses.description')}
          </Text>
          <Text>{course.description}</Text>
        </Card>
      ) : null}
    </>
  );
}

export function CourseDetailScreen() {
  const { t } = useTranslation();
  const { courseId } = useLocalSearchParams();
  const courseQuery = useCourse(courseId);
  const batchesQuery = useCourseBatches(courseId);
  const [isCourseMenuOpen, setIsCourseMenuOpen] = useState(false);
  const [menuBatch, setMenuBatch] = useState(null);
  const course = courseQuery.data;
  const createAction = {
    label: t('courses.newBatch'),
    icon: 'plus',
    onPress: () => router.push(`/batch-form?courseId=${courseId}`),
  };

  function renderBatch(batch) {
    return (
      <BatchCard batch={batch} badge={batch.active ? null : <Pill label={t('courses.archived')} />}>
        <BatchFee batch={batch}>
          <Button
            label={t('courses.manage')}
            accessibilityLabel={t('courses.manageNamed', { name: batch.name })}
            variant="secondary"
            isCompact
            onPress={() => setMenuBatch(batch)}
          />
        </BatchFee>
      </BatchCard>
    );
  }

  return (
    <Screen
      title={course?.title ?? t('courses.course')}
      subtitle={course && t('courses.course')}
      actions={
        course ? (
          <HeaderButton
            icon="dots-vertical"
            label={t('courses.manageNamed', { name: course.title })}
            onPress={() => setIsCourseMenuOpen(true)}
          />
        ) : null
      }
      floatingAction={batchesQuery.data?.length ? createAction : null}
    >
      <QueryView query={courseQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <QueryList
            variant="cards"
            query={batchesQuery}
            renderItem={renderBatch}
            getSectionTitle={() => t('navigation.batches')}
            header={<CourseSummary course={course} />}
            emptyState={
              <EmptyState
                icon="school-outline"
                title={t('courses.noBatchesTitle')}
                message={t('courses.firstBatchMessage')}
                action={createAction}
              />
            }
          />
        )}
      </QueryView>
      {isCourseMenuOpen && course ? <CourseMenu course={course} onClose={() => setIsCourseMenuOpen(false)} /> : null}
      {menuBatch ? <BatchMenu batch={menuBatch} onClose={() => setMenuBatch(null)} /> : null}
    </Screen>
  );
}

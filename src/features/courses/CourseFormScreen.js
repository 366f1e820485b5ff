import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { courseSchema } from '../../../functions/domain/courses.js';
import { FormLoader, FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useCatalogActions, useCourse } from './queries.js';

function CourseForm({ course, ...screenProps }) {
  const { t } = useTranslation();
  const { saveCourse } = useCatalogActions();
  const { id: courseId, title = '', description = '', active = true } = course;
  const form = useSchemaForm(courseSchema, { courseId, title, description, active });

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t('courses.saveCourse')}
      onSubmit={saveCourse}
      successMessage={t('courses.courseSaved')}
    >
      <TextField
        name="title"
        label={t('courses.courseTitle')}
        placeholder={t('courses.courseTitleExample')}
        autoCapitalize="words"
        nextName="description"
      />
      <TextField name="description" label={t('courses.description')} hint={t('courses.descriptionHint')} multiline />
    </FormScreen>
  );
}

export function CourseFormScreen() {
  const { t } = useTranslation();
  const { courseId } = useLocalSearchParams();
  const newCourseId = useNewId();
  const courseQuery = useCourse(courseId);

  if (!courseId) {
    return (
      <CourseForm
        title={t('courses.newCourse')}
        course={{ id: newCourseId }}
        onSuccess={() => router.replace(`/catalog/${newCourseId}`)}
      />
    );
  }
  return (
    <FormLoader title={t('courses.editCourse')} query={courseQuery}>
      {(course) => <CourseForm title={t('courses.editCourse')} course={course} />}
    </FormLoader>
  );
}

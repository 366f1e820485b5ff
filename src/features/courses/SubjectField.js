import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/index.js';
import { useInstitute } from '../../services/institute.js';

/** Picks the form's `subject`. Its current value stays an option after the institute has removed that subject. */
export function SubjectField() {
  const { t } = useTranslation();
  const instituteSubjects = useInstitute((institute) => institute.subjects);
  const currentSubject = useWatch({ name: 'subject' });
  const subjects = [...new Set([...instituteSubjects, currentSubject])].filter(Boolean);
  const options = subjects.map((subject) => ({ value: subject, label: subject }));
  return <ChoiceField name="subject" label={t('common.subject')} options={options} />;
}

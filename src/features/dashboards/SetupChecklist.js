import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, Pill, RowGroup, Section } from '../../components/index.js';
import { useInstitute } from '../../services/institute.js';

/** Renders nothing once every step is complete. */
export function SetupChecklist({ counts }) {
  const { t } = useTranslation();
  const hasAddress = useInstitute((institute) => Boolean(institute.address));
  const steps = [
    { name: 'details', icon: 'office-building-outline', href: '/institute-settings', isComplete: hasAddress },
    {
      name: 'teacher',
      icon: 'human-male-board',
      href: '/add-person?role=teacher',
      isComplete: counts.teacherCount > 0,
    },
    { name: 'batch', icon: 'school-outline', href: '/catalog', isComplete: counts.batchCount > 0 },
    { name: 'students', icon: 'table-account', href: '/roster-import', isComplete: counts.studentCount > 0 },
  ];

  if (steps.every(({ isComplete }) => isComplete)) {
    return null;
  }
  return (
    <Section title={t('dashboards.setup.title')}>
      <RowGroup>
        {steps.map(({ name, icon, href, isComplete }) => (
          <ListRow
            key={name}
            icon={isComplete ? 'check' : icon}
            tone={isComplete ? 'success' : 'accent'}
            title={t(`dashboards.setup.${name}.title`)}
            subtitle={t(`dashboards.setup.${name}.subtitle`)}
            trailing={isComplete ? <Pill label={t('common.done')} tone="success" /> : undefined}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/index.js';
import { Column, FilterPills } from '../../components/index.js';
import { useRecentMaterials } from './queries.js';

/** Offers the subject's recent chapters, so that a different spelling does not split a chapter in two. */
export function ChapterField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [batchId, subject, chapter] = useWatch({ name: ['batchId', 'subject', 'chapter'] });
  const subjectMaterials = (useRecentMaterials(batchId).data ?? []).filter((material) => material.subject === subject);
  const recentChapters = [...new Set(subjectMaterials.map((material) => material.chapter))];

  return (
    <Column gap="xs">
      <TextField
        name="chapter"
        label={t('materials.chapter')}
        placeholder={t('materials.chapterExample')}
        autoCapitalize="words"
      />
      {recentChapters.length > 0 ? (
        <FilterPills
          options={recentChapters.map((name) => ({ value: name, label: name }))}
          value={chapter}
          onChange={(name) => setValue('chapter', name, { shouldDirty: true, shouldValidate: true })}
        />
      ) : null}
    </Column>
  );
}

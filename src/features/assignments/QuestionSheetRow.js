import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { FileViewerModal } from '../media/viewer/FileViewerModal.js';

/** Opens the teacher's attachments at `paths` in the full-screen viewer. */
export function QuestionSheetRow({ paths }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('assignments.questionSheet');
  const files = paths.map((path, fileIndex) => ({
    path,
    title: paths.length > 1 ? t('assignments.fileNumber', { number: fileIndex + 1, total: paths.length }) : title,
  }));

  return (
    <>
      <ListRow
        icon="paperclip"
        title={title}
        subtitle={t('assignments.fileCount', { count: paths.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <FileViewerModal files={files} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

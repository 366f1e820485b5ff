import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/index.js';
import { FileViewer } from './FileViewer.js';
import { FullScreenModal } from './FullScreenModal.js';

/** Shows `files` (`[{ path, title }]`) full screen, one at a time. */
export function FileViewerModal({ files, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const [{ fileIndex, rotation }, setView] = useState({ fileIndex: initialIndex, rotation: 0 });
  const { path, title } = files[fileIndex] ?? files[0];

  const actions = (
    <>
      <IconButton
        icon="rotate-right"
        label={t('media.rotate')}
        onPress={() => setView({ fileIndex, rotation: (rotation + 90) % 360 })}
      />
      {files.length > 1 ? (
        <>
          <IconButton
            icon="chevron-left"
            label={t('media.previousFile')}
            isDisabled={fileIndex === 0}
            onPress={() => setView({ fileIndex: fileIndex - 1, rotation: 0 })}
          />
          <IconButton
            icon="chevron-right"
            label={t('media.nextFile')}
            isDisabled={fileIndex >= files.length - 1}
            onPress={() => setView({ fileIndex: fileIndex + 1, rotation: 0 })}
          />
        </>
      ) : null}
    </>
  );

  return (
    <FullScreenModal title={title} actions={actions} onClose={onClose}>
      <FileViewer path={path} title={title} rotation={rotation} />
    </FullScreenModal>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseMediaPath } from '../../../../functions/domain/mediaPaths.js';
import { Column } from '../../../components/index.js';
import { AppError } from '../../../services/errors.js';
import { useDownloadProgress, useLocalUri } from '../savedFiles.js';
import { FileError, FileLoading } from './FileStates.js';
import { PdfViewer } from './PdfViewer.js';
import { ZoomableImage } from './ZoomableImage.js';

/** Fills its parent with the image or PDF at the local `uri`. */
export function LocalFileViewer({ kind, uri, path, label, rotation = 0 }) {
  const [error, setError] = useState(null);

  if (error) {
    return <FileError error={error} onRetry={() => setError(null)} />;
  }
  if (kind === 'pdf') {
    return <PdfViewer uri={uri} path={path} label={label} rotation={rotation} onError={setError} />;
  }
  return (
    <ZoomableImage
      key={rotation}
      uri={uri}
      label={label}
      rotation={rotation}
      onError={(event) => setError(new AppError('file-unreadable', event.error))}
    />
  );
}

/** Fills its parent with the stored image or PDF at `path`. The remaining props are the options of `saveFile`. */
export function FileViewer({ path, rotation, ...saveOptions }) {
  const { t } = useTranslation();
  const { data: uri, error, isLoading, retry } = useLocalUri({ path, ...saveOptions });
  const progress = useDownloadProgress(path);
  const kind = parseMediaPath(path)?.kind ?? 'image';
  const label = saveOptions.title ?? t(`media.kinds.${kind}`);

  return (
    <Column isFlexible>
      {isLoading ? <FileLoading kind={kind} progress={progress} /> : null}
      {error ? <FileError error={error} onRetry={retry} /> : null}
      {uri ? <LocalFileViewer key={uri} kind={kind} uri={uri} path={path} label={label} rotation={rotation} /> : null}
    </Column>
  );
}

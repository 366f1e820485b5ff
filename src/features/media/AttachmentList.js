import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { buildUploadedItem } from './attachmentItems.js';
import { FileTile } from './FileTile.js';
import { FileViewerModal } from './viewer/FileViewerModal.js';

/** Thumbnails of the stored images and PDFs at `paths`. A tap opens the viewer. */
export function AttachmentList({ paths }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const files = paths
    .map(buildUploadedItem)
    .map((file, fileIndex) => ({ ...file, title: t(`media.numbered.${file.kind}`, { number: fileIndex + 1 }) }));

  if (files.length === 0) {
    return null;
  }
  return (
    <>
      <Row canWrap>
        {files.map((file, fileIndex) => (
          <FileTile key={file.path} file={file} label={file.title} onPress={() => setOpenIndex(fileIndex)} />
        ))}
      </Row>
      {openIndex === null ? null : (
        <FileViewerModal files={files} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

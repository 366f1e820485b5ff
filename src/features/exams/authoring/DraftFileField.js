import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { AttachmentPicker, useAttachments } from '../../media/index.js';
import { PENDING_FILE_PATH } from './draftEdits.js';

/**
 * Picks the one file of a question or test (`ownerId`) and uploads it as soon as the phone is online.
 * `onChange` receives `PENDING_FILE_PATH`, then the uploaded path, and null after a removal.
 */
export function DraftFileField({ testId, ownerId, kind, label, path, errorMessage, onChange, onUploadingChange }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const attachments = useAttachments({
    draftKey: `testFile:${testId}:${ownerId}`,
    scope: 'question',
    kinds: [kind],
    maxCount: 1,
    initialPaths: path ? [path] : [],
  });

  function uploadPickedFile() {
    onUploadingChange?.(true);
    return attachments.uploadAll(testId).finally(() => onUploadingChange?.(false));
  }

  const uploadAction = useAction(uploadPickedFile, { hasInlineError: true });
  const [item] = attachments.items;
  const pickedPath = item ? (item.path ?? PENDING_FILE_PATH) : null;
  const isPending = pickedPath === PENDING_FILE_PATH;

  const latestRef = useRef(null);
  useEffect(() => {
    latestRef.current = { onChange, isPending, uploadFile: uploadAction.run, clearPickedFile: attachments.clear };
  });

  useEffect(() => {
    if (pickedPath !== path) {
      latestRef.current.onChange(pickedPath);
    }
  }, [pickedPath, path]);

  useEffect(() => {
    if (isPending && !isOffline) {
      latestRef.current.uploadFile();
    }
  }, [item?.id, isPending, isOffline]);

  // A file that is not uploaded yet stays in the picker for the next visit.
  useEffect(
    () => () => {
      if (!latestRef.current.isPending) {
        latestRef.current.clearPickedFile();
      }
    },
    [],
  );

  return (
    <>
      <AttachmentPicker attachments={attachments} label={label} errorMessage={errorMessage} />
      {isPending && uploadAction.errorMessage ? (
        <Notice
          tone="danger"
          message={uploadAction.errorMessage}
          action={{ label: t('common.retry'), onPress: uploadAction.run }}
        />
      ) : null}
    </>
  );
}

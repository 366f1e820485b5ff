import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, Row } from '../../../components/index.js';
import { showToast } from '../../../services/toast.js';
import { AttachmentNotices } from './AttachmentNotices.js';
import { AttachmentThumbnails } from './AttachmentThumbnail.js';
import { hasReachedMaxCount, listPickerSources } from './pickerSources.js';

/** The thumbnails and notices of `attachments`, above a message composer. */
export function AttachmentStrip({ attachments }) {
  return (
    <>
      <AttachmentNotices attachments={attachments} />
      {attachments.items.length > 0 || attachments.isPreparing ? (
        <Row canWrap align="flex-start">
          <AttachmentThumbnails attachments={attachments} size={76} />
        </Row>
      ) : null}
    </>
  );
}

/** The button of a message composer that adds to `attachments`. */
export function AttachmentButton({ attachments }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { kinds, maxCount, isPreparing, isUploading, pickFiles } = attachments;
  const menuItems = listPickerSources(kinds).map(({ source, icon }) => ({
    icon,
    title: t(`media.sources.${source}`),
    onPress: () => pickFiles(source),
  }));

  function handlePress() {
    if (hasReachedMaxCount(attachments)) {
      showToast(t('media.fullHint', { maxCount }), 'info');
    } else {
      setIsMenuOpen(true);
    }
  }

  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t('media.addPhoto')}
        isDisabled={isPreparing || isUploading}
        onPress={handlePress}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('media.addPhoto')}
        items={menuItems}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

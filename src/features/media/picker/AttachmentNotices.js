import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';

/** Explains a denied permission, a refused file and failed uploads. */
export function AttachmentNotices({ attachments: { items, deniedSource, errorMessage, isUploading } }) {
  const { t } = useTranslation();
  const settingsAction = useAction(() => Linking.openSettings());
  const failedCount = isUploading ? 0 : items.filter(({ hasFailed }) => hasFailed).length;

  return (
    <>
      {deniedSource ? (
        <Notice
          tone="warning"
          icon={deniedSource === 'camera' ? 'camera-off-outline' : 'image-off-outline'}
          title={t(`media.denied.${deniedSource}.title`)}
          message={t(`media.denied.${deniedSource}.message`)}
          action={{ label: t('common.openSettings'), onPress: settingsAction.run }}
        />
      ) : null}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {failedCount > 0 && failedCount < items.length ? (
        <Notice tone="warning" message={t('media.partlySent', { count: failedCount })} />
      ) : null}
    </>
  );
}

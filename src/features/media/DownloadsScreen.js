import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { sumValues } from '../../../functions/domain/arrays.js';
import { parseMediaPath } from '../../../functions/domain/mediaPaths.js';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  QueryList,
  Row,
  Screen,
  Text,
} from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { showToast } from '../../services/toast.js';
import { formatFileSize } from '../../utils/fileSize.js';
import { KIND_APPEARANCE } from './fileKinds.js';
import { useSavedFiles } from './savedFiles.js';

const BATCH_LIST_HREFS = { student: '/courses', teacher: '/my-batches' };

function formatTotalSize(files) {
  return formatFileSize(sumValues(files.map(({ size }) => size)));
}

function DownloadRow({ file: { path, title, size, href }, onRemove }) {
  const { t } = useTranslation();
  const { kind } = parseMediaPath(path);
  const removeLabel = t('media.removeItem', { label: title });

  return (
    <ListRow
      {...KIND_APPEARANCE[kind]}
      title={title}
      subtitle={`${t(`media.kinds.${kind}`)} · ${formatFileSize(size)}`}
      action={<IconButton icon="trash-can-outline" variant="plain" label={removeLabel} onPress={onRemove} />}
      onPress={() => router.push(href)}
    />
  );
}

function StorageSummary({ files, onRemoveAll }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" justify="space-between" canWrap>
        <Column>
          <Text variant="display">{formatTotalSize(files)}</Text>
          <Text color="textSecondary">{t('media.downloads.fileCount', { count: files.length })}</Text>
        </Column>
        <Button isCompact variant="muted" label={t('media.downloads.removeAll')} onPress={onRemoveAll} />
      </Row>
    </Card>
  );
}

function DownloadsEmptyState() {
  const { t } = useTranslation();
  const href = BATCH_LIST_HREFS[useUser().role];
  return (
    <EmptyState
      icon="download"
      title={t('media.downloads.emptyTitle')}
      message={t('media.downloads.emptyMessage')}
      action={href && { label: t('media.downloads.browse'), onPress: () => router.dismissTo(href) }}
    />
  );
}

export function DownloadsScreen() {
  const { t } = useTranslation();
  const { listedFiles, isLoaded, removeFile } = useSavedFiles();
  const files = listedFiles
    .map((file) => ({ ...file, id: file.path }))
    .sort((first, second) => second.usedAtMs - first.usedAtMs);

  async function confirmRemoval(removedFiles, title) {
    const confirmation = {
      title,
      message: t('media.downloads.removeMessage', { size: formatTotalSize(removedFiles) }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await Promise.all(removedFiles.map(({ path }) => removeFile(path)));
      showToast(t('media.downloads.wasRemoved'));
    }
  }

  const summary = (
    <StorageSummary files={files} onRemoveAll={() => confirmRemoval(files, t('media.downloads.removeAllTitle'))} />
  );
  return (
    <Screen title={t('navigation.downloads')} subtitle={t('media.downloads.subtitle')}>
      <QueryList
        query={{ data: files, isLoading: !isLoaded }}
        header={files.length > 0 ? summary : null}
        renderItem={(file) => (
          <DownloadRow
            file={file}
            onRemove={() => confirmRemoval([file], t('media.downloads.removeTitle', { title: file.title }))}
          />
        )}
        emptyState={<DownloadsEmptyState />}
      />
    </Screen>
  );
}

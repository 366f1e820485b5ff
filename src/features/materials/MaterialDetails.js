import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../components/index.js';
import { formatDateTime } from '../../utils/formatDate.js';
import { formatAuthorName } from '../../utils/names.js';

export function MaterialDetails({ material: { authorName, updatedAt, version } }) {
  const { t } = useTranslation();
  const subtitleParts = [formatDateTime(updatedAt), version > 1 && t('materials.version', { version })];

  return (
    <ListRow
      leading={<Avatar name={formatAuthorName(authorName)} size={44} />}
      title={formatAuthorName(authorName)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
    />
  );
}

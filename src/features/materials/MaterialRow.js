import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon, IconButton, ListRow, Pill } from '../../components/index.js';
import { useIsOffline } from '../../services/connectivity.js';
import { formatFileSize } from '../../utils/fileSize.js';
import { KIND_APPEARANCE } from '../media/index.js';
import { cacheMaterial, getMaterialHref } from './queries.js';
import { useSavedCopy } from './useSavedCopy.js';

const BADGE_TONES = { new: 'primary', updated: 'info' };
const AVAILABILITY_ICONS = {
  saved: <Icon name="check-circle" color="success" />,
  offline: <Icon name="cloud-off-outline" color="textSecondary" />,
};

function useAvailability(material) {
  const savedCopy = useSavedCopy(material.id);
  const isOffline = useIsOffline();

  if (material.kind === 'note') {
    return 'saved';
  }
  if (savedCopy) {
    return savedCopy.path === material.mediaUrl ? 'saved' : 'outdated';
  }
  return isOffline ? 'offline' : 'online';
}

/** `badge` is 'new', 'updated' or null. `onManage` puts a menu button in its place. */
export function MaterialRow({ material, badge, onManage }) {
  const { t } = useTranslation();
  const availability = useAvailability(material);
  const { icon, tone } = KIND_APPEARANCE[material.kind];
  const kindText = t(`media.kinds.${material.kind}`);
  const sizeText = material.size > 0 && formatFileSize(material.size);
  const subtitleParts = {
    saved: [kindText, sizeText, t('materials.saved')],
    outdated: [kindText, t('materials.savedCopyIsOlder')],
    offline: [t('materials.connectToOpen')],
    online: [kindText, sizeText],
  }[availability];

  function openMaterial() {
    cacheMaterial(material);
    router.push(getMaterialHref(material.id));
  }

  const badgePill = badge && <Pill label={t(`materials.badges.${badge}`)} tone={BADGE_TONES[badge]} />;
  const manageLabel = t('materials.manage', { title: material.title });
  return (
    <ListRow
      icon={icon}
      tone={availability === 'offline' ? 'neutral' : tone}
      title={material.title}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={onManage ? null : badgePill || AVAILABILITY_ICONS[availability]}
      action={onManage && <IconButton icon="dots-vertical" variant="plain" label={manageLabel} onPress={onManage} />}
      onPress={openMaterial}
    />
  );
}

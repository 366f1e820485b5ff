import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/index.js';

/** A tile whose texts are under `dashboards.tiles.<name>`. It opens `href` unless `onPress` is given. */
export function ConsoleTile({ name, href, ...tileProps }) {
  const { t } = useTranslation();
  return (
    <ActionTile
      title={t(`dashboards.tiles.${name}.title`)}
      subtitle={t(`dashboards.tiles.${name}.subtitle`)}
      onPress={() => router.push(href)}
      {...tileProps}
    />
  );
}

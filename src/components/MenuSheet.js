import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../services/connectivity.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

function MenuItem({ item: { isDestructive, requiresNetwork, onPress, ...rowProps }, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function handlePress() {
    onClose();
    onPress();
  }

  if (requiresNetwork && isOffline) {
    return (
      <ListRow
        {...rowProps}
        tone="neutral"
        titleColor="textSecondary"
        subtitle={t('common.needsConnection')}
        indicator={<Icon name="cloud-off-outline" color="textSecondary" />}
      />
    );
  }
  const color = isDestructive ? 'danger' : 'neutral';
  return (
    <ListRow
      tone={color}
      titleColor={color}
      trailing={null}
      label={rowProps.title}
      onPress={handlePress}
      {...rowProps}
    />
  );
}

/**
 * A sheet of actions. `items` is `[{ title, subtitle, icon, isDestructive, requiresNetwork, onPress }]`.
 * Falsy entries are skipped.
 */
export function MenuSheet({ isOpen, onClose, title, items }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {items.filter(Boolean).map((item) => (
          <MenuItem key={item.title} item={item} onClose={onClose} />
        ))}
      </View>
    </Sheet>
  );
}

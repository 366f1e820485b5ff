import { View } from 'react-native';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/** A sheet of actions. `items` is `[{ title, subtitle, icon, isDestructive, onPress }]`; falsy entries are skipped. */
export function MenuSheet({ isOpen, onClose, title, items }) {
  function renderItem({ isDestructive, onPress, ...rowProps }) {
    function handlePress() {
      onClose();
      onPress();
    }
    const color = isDestructive ? 'danger' : 'neutral';
    return (
      <ListRow
        key={rowProps.title}
        tone={color}
        titleColor={color}
        trailing={null}
        label={rowProps.title}
        onPress={handlePress}
        {...rowProps}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>{items.filter(Boolean).map(renderItem)}</View>
    </Sheet>
  );
}

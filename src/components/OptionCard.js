import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { Touchable } from './Touchable.js';

/** A large radio button. It takes the content props of `ListRow`. */
export function OptionCard({ isSelected, isDisabled, onPress, ...rowProps }) {
  const { colors } = useTheme();
  const radioIcon = (
    <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isDisabled ? 'border' : 'text'} />
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: isSelected ? colors.text : colors.border }]}
    >
      <ListRow {...rowProps} indicator={radioIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, borderRadius: radii.card, borderWidth: 1.5 },
});

import { Pressable, StyleSheet } from 'react-native';

/** The base of every tappable element. It sets the accessibility role and shows the pressed state. */
export function Touchable({ role = 'button', label, isDisabled = false, style, onPress, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

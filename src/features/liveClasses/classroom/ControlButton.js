import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/index.js';
import { radii } from '../../../constants/theme.js';

/** An `IconButton` with the height and corners of the `Button` beside it. */
export function ControlButton(buttonProps) {
  return <IconButton style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { width: 50, height: 50, borderRadius: radii.button },
});

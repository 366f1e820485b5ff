import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW } from '../constants/colors.js';
import { radii, spacing } from '../constants/theme.js';
import { BottomInsetContext, useBottomInset } from '../contexts/BottomInsetContext.js';
import { Button } from './Button.js';

const BUTTON_AREA_HEIGHT = 62;

/** Floats a button (`action`, its props) over `children`, and pads their lists to clear it. */
export function FloatingActionArea({ action, children }) {
  const bottomInset = useBottomInset();
  return (
    <View style={styles.area}>
      <BottomInsetContext value={bottomInset + (action ? BUTTON_AREA_HEIGHT : 0)}>{children}</BottomInsetContext>
      {action ? <Button icon="plus" {...action} style={[styles.button, { bottom: bottomInset + spacing.lg }]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  button: {
    position: 'absolute',
    right: spacing.lg,
    maxWidth: '90%',
    borderRadius: radii.button,
    boxShadow: FLOATING_SHADOW,
  },
});

import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, KeyboardAvoider, Row, Text } from '../../../components/index.js';
import { darkColors } from '../../../constants/colors.js';
import { contentColumn, spacing } from '../../../constants/theme.js';
import { BottomInsetContext } from '../../../contexts/BottomInsetContext.js';
import { ThemeProvider } from '../../../contexts/ThemeContext.js';

/** A dark full-screen layer above every screen and sheet. */
export function FullScreenModal({ title, actions, footer, onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ThemeProvider scheme="dark">
        {/* Android renders a modal outside the app's root view, so its gestures need their own root. */}
        <GestureHandlerRootView>
          <KeyboardAvoider style={styles.background}>
            <Column isFlexible style={{ paddingTop: top, paddingBottom: bottom }}>
              <Row style={styles.bar}>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
                  {title}
                </Text>
                {actions}
              </Row>
              <BottomInsetContext value={0}>{children}</BottomInsetContext>
              {footer ? (
                <Column gap="md" style={styles.bar}>
                  {footer}
                </Column>
              ) : null}
            </Column>
          </KeyboardAvoider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: darkColors.background },
  bar: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1, marginLeft: spacing.xs },
});

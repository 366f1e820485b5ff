import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radii, spacing } from '../constants/theme.js';
import { ThemeProvider, useTheme } from '../contexts/ThemeContext.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useLatestRef } from '../hooks/useLatestRef.js';
import { addOpenSheet, useOpenSheets } from '../services/openSheets.js';
import { SheetUnderlay } from './SheetUnderlay.js';
import { Text } from './Text.js';

export const IsInsideSheetContext = createContext(false);

function Backdrop(backdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={null}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle({ indicatorStyle }) {
  return <View style={[styles.handle, indicatorStyle]} />;
}

function OpenSheet({ title, label = title, onClose, children }) {
  const { colors, isDark } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const modalRef = useRef(null);
  const id = useId();
  const isCovered = useOpenSheets(({ sheets }) => sheets.slice(0, -1).some((sheet) => sheet.id === id));
  const onCloseRef = useLatestRef(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  useEffect(() => addOpenSheet({ id, onClose: () => onCloseRef.current() }), [id, onCloseRef]);
  useBackButton(onClose);

  // The modal also reports a dismissal after this component unmounts, when `onClose` has already run.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={top + spacing.xl}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: colors.surface }}
      handleComponent={Handle}
      handleIndicatorStyle={{ backgroundColor: colors.border }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetUnderlay
          isCovered={isCovered}
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          <ThemeProvider scheme={isDark ? 'dark' : 'light'}>
            {title ? (
              <Text variant="title" role="heading">
                {title}
              </Text>
            ) : null}
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </ThemeProvider>
        </SheetUnderlay>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. The content renders outside the navigator, so navigation hooks fail in it. */
export function Sheet({ isOpen = true, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: radii.pill },
  content: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

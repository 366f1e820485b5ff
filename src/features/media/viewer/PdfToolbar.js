import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text, TextInput, Touchable } from '../../../components/index.js';
import { FLOATING_SHADOW } from '../../../constants/colors.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme.js';
import { useBottomInset } from '../../../contexts/BottomInsetContext.js';
import { useTheme } from '../../../contexts/ThemeContext.js';

const ZOOM_STEP = 1.5;

function PageNumberInput({ pageCount, onSubmit, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function handleSubmit() {
    onClose();
    if (text) {
      onSubmit(Number(text));
    }
  }

  return (
    <>
      <IconButton icon="close" variant="onHero" label={t('common.cancel')} onPress={onClose} />
      <TextInput
        label={t('media.pageNumber')}
        placeholder={`1–${pageCount}`}
        value={text}
        onChangeText={(typedText) => setText(typedText.replace(/\D/g, ''))}
        onSubmitEditing={handleSubmit}
        keyboardType="number-pad"
        maxLength={5}
        autoFocus
        frameStyle={styles.input}
      />
      <IconButton icon="arrow-right" variant="primary" label={t('media.goToPage')} onPress={handleSubmit} />
    </>
  );
}

/** Floats over a PDF. `view` is the page's last report: `{ pageNumber, pageCount, canZoomIn, canZoomOut }`. */
export function PdfToolbar({ view, onZoom, onGoToPage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottom = useBottomInset() + spacing.md;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Row gap="xs" style={[styles.toolbar, { bottom, backgroundColor: colors.heroCard }]}>
      {isEditing ? (
        <PageNumberInput pageCount={view.pageCount} onSubmit={onGoToPage} onClose={() => setIsEditing(false)} />
      ) : (
        <>
          <IconButton
            icon="magnify-minus-outline"
            variant="onHero"
            label={t('media.zoomOut')}
            isDisabled={!view.canZoomOut}
            onPress={() => onZoom(1 / ZOOM_STEP)}
          />
          <Touchable accessibilityHint={t('media.goToPage')} onPress={() => setIsEditing(true)} style={styles.position}>
            <Text variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.4}>
              {t('media.pagePosition', view)}
            </Text>
          </Touchable>
          <IconButton
            icon="magnify-plus-outline"
            variant="onHero"
            label={t('media.zoomIn')}
            isDisabled={!view.canZoomIn}
            onPress={() => onZoom(ZOOM_STEP)}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
  position: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  input: { width: 112, minHeight: MIN_TOUCH_SIZE, borderRadius: radii.pill },
});

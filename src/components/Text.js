import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { typography } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { usePreferences } from '../services/preferences.js';

// Devanagari has marks above and below the line that the Latin line heights clip.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

const InheritedVariantContext = createContext('body');

/** `variant` is a key of `typography`, inherited by nested text. `color` is a key of the theme's colours. */
export function Text({ variant, color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  const inheritedVariant = useContext(InheritedVariantContext);
  const isHindi = usePreferences((preferences) => preferences.language === 'hi');
  const font = typography[variant ?? inheritedVariant];
  const hindiMetrics = isHindi && {
    letterSpacing: 0,
    lineHeight: Math.max(font.lineHeight, font.fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
  };

  return (
    <InheritedVariantContext value={variant ?? inheritedVariant}>
      <NativeText
        maxFontSizeMultiplier={2}
        style={[font, hindiMetrics, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
        {...textProps}
      />
    </InheritedVariantContext>
  );
}

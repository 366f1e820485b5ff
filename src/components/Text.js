import { Children, createContext, useContext } from 'react';
import { PixelRatio, Text as NativeText } from 'react-native';
import { fonts, typography } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { usePreferences } from '../services/preferences.js';

export const MAX_FONT_SCALE = 2;

// Devanagari has marks above and below the line that the Latin line heights clip.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;
const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

// The bundled typeface has no Devanagari, and its fallback does not take the weight from the family name.
const DEVANAGARI_BOLD_FONT = { fontFamily: 'System', fontWeight: '700' };

const InheritedVariantContext = createContext('body');

function hasDevanagari(children) {
  return Children.toArray(children).some((child) => typeof child === 'string' && DEVANAGARI_PATTERN.test(child));
}

// Enlarged text needs more lines for the same words, unless it shrinks to fit.
function getLineLimit({ numberOfLines, adjustsFontSizeToFit, maxFontSizeMultiplier = MAX_FONT_SCALE }) {
  if (!numberOfLines || adjustsFontSizeToFit) {
    return numberOfLines;
  }
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier);
  return Math.max(numberOfLines, Math.round(numberOfLines * fontScale));
}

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
  const devanagariFont = font.fontFamily !== fonts.medium && hasDevanagari(textProps.children) && DEVANAGARI_BOLD_FONT;

  return (
    <InheritedVariantContext value={variant ?? inheritedVariant}>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[font, hindiMetrics, devanagariFont, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
        {...textProps}
        numberOfLines={getLineLimit(textProps)}
      />
    </InheritedVariantContext>
  );
}

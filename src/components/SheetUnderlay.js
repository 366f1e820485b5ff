import { View } from 'react-native';

/** Hides its content from screen readers while `isCovered`. `aria-modal` on the covering sheet does not do so on Android. */
export function SheetUnderlay({ isCovered, ...viewProps }) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}

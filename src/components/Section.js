import { StyleSheet } from 'react-native';
import { TextLink } from './Button.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** A titled group. `action` is `{ label, onPress }`. */
export function Section({ title, action, children }) {
  return (
    <Column gap="md">
      <Row justify="space-between" style={styles.titleRow}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action ? (
          <TextLink {...action} accessibilityLabel={`${action.label}: ${title}`} style={styles.action} />
        ) : null}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginTop: 4 },
  // The touch target keeps its height without making the title row taller.
  action: { marginVertical: -11 },
});

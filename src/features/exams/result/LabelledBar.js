import { StyleSheet } from 'react-native';
import { ProgressBar, Row, Text } from '../../../components/index.js';

/** One row of a bar chart: a label, a bar of `ratio`, and `valueText`. */
export function LabelledBar({ label, ratio, valueText, color }) {
  return (
    <Row gap="md">
      <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <ProgressBar progress={ratio} label={label} color={color} style={styles.bar} />
      <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
        {valueText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: '28%' },
  bar: { flex: 1 },
  value: { minWidth: 48 },
});

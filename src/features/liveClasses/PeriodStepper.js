import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../components/index.js';

/** The title of a week or month between two arrows. `onStep` receives -1 or 1. */
export function PeriodStepper({ title, previousLabel, nextLabel, hasNext = true, onStep }) {
  return (
    <Row>
      <IconButton icon="chevron-left" variant="plain" label={previousLabel} onPress={() => onStep(-1)} />
      <Text variant="heading" role="heading" align="center" accessibilityLiveRegion="polite" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});

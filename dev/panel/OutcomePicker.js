import { Column, FilterPills, Text } from '../../src/components/index.js';
import { OUTCOME_OPTIONS, setOutcome, useOutcomes } from '../fakes/outcomes.js';

export function OutcomePicker() {
  const outcomes = useOutcomes();

  return Object.entries(OUTCOME_OPTIONS).map(([name, options]) => (
    <Column key={name}>
      <Text variant="caption" color="textSecondary">
        {name}
      </Text>
      <FilterPills
        options={options.map((value) => ({ value, label: value }))}
        value={outcomes[name]}
        onChange={(outcome) => setOutcome(name, outcome)}
      />
    </Column>
  ));
}

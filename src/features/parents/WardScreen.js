import { QueryView, Screen } from '../../components/index.js';
import { NoWardState } from './NoWardState.js';
import { useSelectedWard } from './queries.js';
import { WardSwitcher } from './WardSwitcher.js';

/** A parent tab about one ward. `children(ward)` returns its body. */
export function WardScreen({ skeleton, children, ...screenProps }) {
  const wardQuery = useSelectedWard();
  return (
    <Screen subtitle={wardQuery.data?.name} headerContent={<WardSwitcher />} {...screenProps}>
      <QueryView query={wardQuery} skeleton={skeleton} emptyState={<NoWardState />}>
        {children}
      </QueryView>
    </Screen>
  );
}

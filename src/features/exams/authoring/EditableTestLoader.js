import { useLocalSearchParams } from 'expo-router';
import { FormSkeleton, QueryView, Screen } from '../../../components/index.js';
import { useEditableTest } from './queries.js';

/** Renders `children(editableTest)`, a whole screen, for the route's `testId`. See `useEditableTest`. */
export function EditableTestLoader({ skeleton = <FormSkeleton />, children, ...headerProps }) {
  const { testId } = useLocalSearchParams();
  const editableTestQuery = useEditableTest(testId);

  if (editableTestQuery.data) {
    return children(editableTestQuery.data);
  }
  return (
    <Screen {...headerProps}>
      <QueryView query={editableTestQuery} skeleton={skeleton} />
    </Screen>
  );
}

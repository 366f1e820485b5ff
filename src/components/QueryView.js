import { useTranslation } from 'react-i18next';
import { navigateBack } from '../utils/navigation.js';
import { ScrollBody } from './ScrollBody.js';
import { CardsSkeleton } from './Skeleton.js';
import { EmptyState, ErrorState, InlineError } from './StateView.js';

function MissingDocumentState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-search-outline"
      title={t('common.missingTitle')}
      message={t('common.missingMessage')}
      action={{ label: t('common.goBack'), onPress: navigateBack }}
    />
  );
}

/**
 * Renders `children(data)`, the loading or error state of `query`, or `emptyState` for null data, as a screen's body.
 * With `isInline`, it renders one part of a screen instead, and passes null data to `children`.
 */
export function QueryView({
  query,
  skeleton = <CardsSkeleton />,
  emptyState = <MissingDocumentState />,
  isInline = false,
  children,
}) {
  if (query.isLoading) {
    return isInline ? skeleton : <ScrollBody>{skeleton}</ScrollBody>;
  }
  if (query.error && isInline) {
    return <InlineError error={query.error} onRetry={query.retry} />;
  }
  if (query.error) {
    return (
      <ScrollBody>
        <ErrorState error={query.error} onRetry={query.retry} />
      </ScrollBody>
    );
  }
  if (query.data === null && !isInline) {
    return <ScrollBody>{emptyState}</ScrollBody>;
  }
  return children(query.data);
}

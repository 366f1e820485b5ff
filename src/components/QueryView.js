import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../services/errors.js';
import { navigateBack } from '../utils/navigation.js';
import { Notice } from './Notice.js';
import { ScrollBody } from './ScrollBody.js';
import { CardsSkeleton } from './Skeleton.js';
import { EmptyState, ErrorState } from './StateView.js';

/**
 * Renders `children(data)`, or the loading, error or missing-document state of `query` as the body of a screen.
 * With `isInline`, it renders one part of a screen instead, and passes null data to `children`.
 */
export function QueryView({ query, skeleton = <CardsSkeleton />, isInline = false, children }) {
  const { t } = useTranslation();

  if (query.isLoading) {
    return isInline ? skeleton : <ScrollBody>{skeleton}</ScrollBody>;
  }
  if (query.error && isInline) {
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.retry }}
      />
    );
  }
  if (query.error) {
    return (
      <ScrollBody>
        <ErrorState error={query.error} onRetry={query.retry} />
      </ScrollBody>
    );
  }
  if (query.data === null && !isInline) {
    return (
      <ScrollBody>
        <EmptyState
          icon="file-search-outline"
          title={t('common.missingTitle')}
          message={t('common.missingMessage')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      </ScrollBody>
    );
  }
  return children(query.data);
}

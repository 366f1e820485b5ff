import { StyleSheet, View } from 'react-native';
import { Column, Icon, QueryView, Skeleton, SkeletonBlock, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';

export function PanelMessage({ icon, message }) {
  return (
    <Column gap="sm" align="center">
      <Icon name={icon} size={28} color="textSecondary" />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

/** The loading, error or empty state of `query`, sized for the classroom's panel. */
export function PanelPlaceholder({ query, icon, emptyMessage }) {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="80%" height={16} />
      <SkeletonBlock width="55%" height={16} />
    </Skeleton>
  );
  return (
    <View style={styles.container}>
      <QueryView query={query} skeleton={skeleton} isInline>
        {() => <PanelMessage icon={icon} message={emptyMessage} />}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg, overflow: 'hidden' },
});

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, FilterPills, IconButton, ListRow, NetworkButton } from '../../../../components/index.js';
import { spacing } from '../../../../constants/theme.js';
import { useAction } from '../../../../hooks/useAction.js';
import { formatTime } from '../../../../utils/formatDate.js';
import { PanelPlaceholder } from '../PanelPlaceholder.js';
import { useClassRoster, useTeacherActions } from '../queries.js';
import { useStudentRemoval } from './useStudentRemoval.js';

/** The batch's students during a class, grouped as present, absent or removed. */
export function ClassRoster({ session }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('present');
  const confirmRemoval = useStudentRemoval(session.id);
  const readmitAction = useAction(useTeacherActions(session.id).readmitStudent);
  const { counts, query: rosterQuery } = useClassRoster(session, filter);
  const options = Object.entries(counts).map(([value, studentCount]) => ({
    value,
    label: t(`liveClasses.people.groups.${value}`, { studentCount }),
  }));

  function renderStudent({ item: { studentId, studentName, joinedAt } }) {
    const actions = {
      present: (
        <IconButton
          icon="account-remove-outline"
          variant="plain"
          label={t('liveClasses.people.removeName', { studentName })}
          onPress={() => confirmRemoval(studentId, studentName)}
        />
      ),
      removed: (
        <NetworkButton
          isCompact
          variant="secondary"
          label={t('liveClasses.people.readmit')}
          onPress={() => readmitAction.run(studentId)}
        />
      ),
    };
    const subtitle = filter === 'present' ? t('liveClasses.people.joinedAt', { time: formatTime(joinedAt) }) : null;
    return (
      <ListRow
        leading={<Avatar name={studentName} />}
        title={studentName}
        subtitle={subtitle}
        action={actions[filter]}
      />
    );
  }

  return (
    <>
      <View style={styles.content}>
        <FilterPills options={options} value={filter} onChange={setFilter} />
      </View>
      {rosterQuery.data?.length > 0 ? (
        <FlashList
          key={filter}
          data={rosterQuery.data}
          keyExtractor={({ id }) => id}
          renderItem={renderStudent}
          onEndReached={rosterQuery.loadMore}
          contentContainerStyle={styles.content}
        />
      ) : (
        <PanelPlaceholder
          query={rosterQuery}
          icon="account-group-outline"
          emptyMessage={t(`liveClasses.people.empty.${filter}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupByKey } from '../../../../../functions/domain/arrays.js';
import { Avatar, Button, FilterPills, IconButton, ListRow } from '../../../../components/index.js';
import { spacing } from '../../../../constants/theme.js';
import { combineQueries } from '../../../../hooks/queries.js';
import { useAction } from '../../../../hooks/useAction.js';
import { formatTime } from '../../../../utils/formatDate.js';
import { PanelPlaceholder } from '../PanelPlaceholder.js';
import { useClassRoster, useConnectedParticipants, useTeacherActions } from '../queries.js';
import { useStudentRemoval } from './useStudentRemoval.js';

/** The batch's students during a class, grouped as present, absent or removed. */
export function ClassRoster({ session }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('present');
  const confirmRemoval = useStudentRemoval(session.id);
  const readmitAction = useAction(useTeacherActions(session.id).readmitStudent);
  const rosterQuery = combineQueries({
    enrolments: useClassRoster(session.batchId),
    participants: useConnectedParticipants(session.id),
  });

  const { enrolments = [], participants = [] } = rosterQuery.data ?? {};
  const joinTimes = new Map(participants.map(({ studentId, joinedAt }) => [studentId, joinedAt]));
  const groups = groupByKey(enrolments, ({ studentId }) => {
    if (session.removedStudentIds.includes(studentId)) {
      return 'removed';
    }
    return joinTimes.has(studentId) ? 'present' : 'absent';
  });
  const options = ['present', 'absent', 'removed'].map((value) => ({
    value,
    label: t(`liveClasses.people.groups.${value}`, { studentCount: groups.get(value)?.length ?? 0 }),
  }));

  function renderStudent({ item: { studentId, studentName } }) {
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
        <Button
          isCompact
          variant="secondary"
          label={t('liveClasses.people.readmit')}
          onPress={() => readmitAction.run(studentId)}
        />
      ),
    };
    const subtitle =
      filter === 'present' ? t('liveClasses.people.joinedAt', { time: formatTime(joinTimes.get(studentId)) }) : null;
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
      {groups.has(filter) ? (
        <FlashList
          key={filter}
          data={groups.get(filter)}
          keyExtractor={({ id }) => id}
          renderItem={renderStudent}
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

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../components/index.js';
import { classroomColors } from '../../../constants/classroomColors.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { getFirstName, getInitials } from '../../../utils/names.js';
import { TILE_COUNT } from './queries.js';

function NameTile({ name, isSpeaking, backgroundColor }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t(isSpeaking ? 'liveClasses.room.tileSpeaking' : 'liveClasses.room.tileMuted', { name })}
      style={[styles.tile, { backgroundColor, borderColor: isSpeaking ? colors.primary : backgroundColor }]}
    >
      <Text variant="title" color="onHero" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      <Row style={styles.nameRow}>
        <Icon name={isSpeaking ? 'microphone' : 'microphone-off'} size={12} color="onHero" />
        <Text variant="captionStrong" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
      </Row>
    </View>
  );
}

/** The speaker, the student's own tile, the earliest participants, and a count of the rest. */
export function ParticipantTiles({ speaker, audience }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const user = useUser();

  const ownEntry = user.role === 'student' ? { studentId: user.id, studentName: user.name } : null;
  const entries = [speaker, ownEntry, ...audience.participants].filter(Boolean);
  const students = [...new Map(entries.map((entry) => [entry.studentId, entry])).values()];
  const totalCount = Math.max(audience.count, students.length);
  const visibleStudents = totalCount > TILE_COUNT ? students.slice(0, TILE_COUNT - 1) : students;
  const hiddenCount = totalCount - visibleStudents.length;

  return (
    <Row align="stretch">
      {visibleStudents.map(({ studentId, studentName }, tileIndex) => (
        <NameTile
          key={studentId}
          name={studentId === user.id ? t('liveClasses.room.you') : getFirstName(studentName)}
          isSpeaking={studentId === speaker?.studentId}
          backgroundColor={classroomColors.tiles[tileIndex]}
        />
      ))}
      {hiddenCount > 0 || totalCount === 0 ? (
        <View style={[styles.tile, { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted }]}>
          <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={1.4}>
            {totalCount === 0 ? t('liveClasses.room.nobodyYet') : `+${hiddenCount}`}
          </Text>
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 76,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 2,
  },
  nameRow: { gap: 2, maxWidth: '100%' },
});

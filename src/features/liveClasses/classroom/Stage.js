import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Text } from '../../../components/index.js';
import { classroomColors } from '../../../constants/classroomColors.js';
import { darkColors } from '../../../constants/colors.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { getFirstName, getInitials } from '../../../utils/names.js';

const STATUS_ICONS = {
  connecting: 'sync',
  reconnecting: 'sync',
  muted: 'microphone-off',
  cameraOff: 'video-off',
  audioOnly: 'headphones',
};

/** An `IconButton` that stays legible over any video. */
export function StageButton({ isActive = false, ...buttonProps }) {
  return <IconButton variant={isActive ? 'primary' : 'onHero'} style={!isActive && styles.scrim} {...buttonProps} />;
}

function StageLabel({ icon, text }) {
  return (
    <Row gap="xs" accessible style={[styles.label, styles.scrim]}>
      <Icon name={icon} size={14} color="onHero" />
      <Text variant="captionStrong" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Row>
  );
}

/** The teacher's pinned tile: `stream`, or initials without one. `status` is a key of `STATUS_ICONS`, or null. */
export function Stage({ teacherName, speakerName, stream, isMirrored = false, status, actions, style }) {
  const { t } = useTranslation();
  const { VideoView } = useServices().liveRoom;

  return (
    <LinearGradient colors={classroomColors.stageGradient} style={[styles.stage, style]}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="display" color="onHero" allowFontScaling={false}>
          {getInitials(teacherName)}
        </Text>
      </View>
      {stream ? (
        <View
          accessible
          role="img"
          aria-label={t('liveClasses.room.videoOf', { name: teacherName })}
          style={StyleSheet.absoluteFill}
        >
          <VideoView stream={stream} isMirrored={isMirrored} style={StyleSheet.absoluteFill} />
        </View>
      ) : null}
      <Row aria-live="polite" style={[styles.overlay, styles.topOverlay]}>
        {status ? <StageLabel icon={STATUS_ICONS[status]} text={t(`liveClasses.stage.${status}`)} /> : null}
        {speakerName ? (
          <StageLabel
            icon="microphone"
            text={t('liveClasses.room.tileSpeaking', { name: getFirstName(speakerName) })}
          />
        ) : null}
      </Row>
      <Row justify="space-between" align="flex-end" style={[styles.overlay, styles.bottomOverlay]}>
        <StageLabel icon="pin" text={teacherName} />
        <Row>{actions}</Row>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card, overflow: 'hidden' },
  avatar: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: classroomColors.stageAvatar,
  },
  overlay: { position: 'absolute', left: 10, right: 10 },
  topOverlay: { top: 10 },
  bottomOverlay: { bottom: 10 },
  scrim: { backgroundColor: darkColors.backdrop },
  label: { flexShrink: 1, minHeight: 26, paddingLeft: spacing.sm, paddingRight: 10, borderRadius: radii.pill },
});

import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { Column, Header, HeaderButton, KeyboardAvoider, Row } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatTimer } from '../../../utils/formatDate.js';
import { navigateBack } from '../../../utils/navigation.js';
import { lockLandscape, lockPortrait } from '../../../utils/orientation.js';
import { LivePill } from '../schedule/SessionPill.js';
import { useSpeakerAudio } from '../streams/useRemoteStream.js';
import { ParticipantTiles } from './ParticipantTiles.js';
import { useAudience } from './queries.js';
import { Stage, StageButton } from './Stage.js';

const COMPACT_WINDOW_HEIGHT = 720;
const MAX_SIDEBAR_WIDTH = 320;

function ClassroomHeader({ session, attendingCount }) {
  const { t } = useTranslation();
  const elapsedTime = formatTimer(useNow(SECOND_MS) - session.startedAt);

  return (
    <Header
      isPlain
      title={session.title}
      subtitle={t('liveClasses.room.subtitle', { attendingCount, elapsedTime })}
      leading={<HeaderButton icon="chevron-down" label={t('common.back')} onPress={navigateBack} />}
      actions={<LivePill />}
    />
  );
}

/** Full screen rotates to landscape. The Android back key leaves it. */
function useFullScreen() {
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    if (!isFullScreen) {
      return undefined;
    }
    lockLandscape();
    return lockPortrait;
  }, [isFullScreen]);

  useBackButton(() => setIsFullScreen(false), isFullScreen);

  return [isFullScreen, setIsFullScreen];
}

/**
 * The frame of a live class. `stage` holds the props of `Stage`, and `children` fill the panel.
 * The element tree is the same in every orientation, so rotating keeps the video and the chat draft.
 */
export function ClassroomLayout({ session, stage, banner, controls, sidebarWidth = MAX_SIDEBAR_WIDTH, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { liveRoom } = useServices();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const [isSidebarOpen, setIsSidebarOpen] = useState(true);
  const audience = useAudience(session.id);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => liveRoom.startAudioSession(), [liveRoom]);
  useSpeakerAudio(session);

  const isLandscape = width > height;
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  const hasTiles = !isLandscape && !isFullScreen && !isCompact && !isKeyboardVisible;
  const portraitStageHeight = isKeyboardVisible ? height / 6 : width * (isCompact || banner ? 0.48 : 0.55);
  const insetStyle = {
    paddingTop: isFullScreen ? top + spacing.md : 0,
    paddingRight: right + spacing.md,
    paddingBottom: (isKeyboardVisible ? 0 : bottom) + spacing.md,
    paddingLeft: left + spacing.md,
  };
  const stageActions = (
    <>
      {stage.actions}
      {isLandscape ? (
        <StageButton
          icon="dock-right"
          label={t(isSidebarOpen ? 'liveClasses.room.hideSidebar' : 'liveClasses.room.showSidebar')}
          onPress={() => setIsSidebarOpen(!isSidebarOpen)}
        />
      ) : null}
      <StageButton
        icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
        label={t(isFullScreen ? 'liveClasses.room.exitFullScreen' : 'liveClasses.room.fullScreen')}
        onPress={() => setIsFullScreen(!isFullScreen)}
      />
    </>
  );
  const sidebarStyle = isSidebarOpen || banner ? { width: sidebarWidth, maxWidth: MAX_SIDEBAR_WIDTH } : styles.hidden;

  return (
    <KeyboardAvoider style={[styles.flexible, { backgroundColor: colors.background }]}>
      {isFullScreen ? <StatusBar hidden /> : <ClassroomHeader session={session} attendingCount={audience.count} />}
      <View style={[styles.body, insetStyle, isLandscape && styles.landscapeBody]}>
        <Stage
          {...stage}
          teacherName={session.teacherName}
          speakerName={hasTiles ? null : session.speaker?.studentName}
          actions={stageActions}
          style={isLandscape ? styles.flexible : { height: portraitStageHeight }}
        />
        {hasTiles ? <ParticipantTiles speaker={session.speaker} audience={audience} /> : null}
        <Column gap="sm" style={isLandscape ? sidebarStyle : styles.flexible}>
          {isKeyboardVisible ? null : banner}
          <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
            {children}
          </View>
          {isKeyboardVisible ? null : <Row style={styles.controls}>{controls}</Row>}
        </Column>
      </View>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  hidden: { display: 'none' },
  body: { flex: 1, gap: spacing.sm },
  landscapeBody: { flexDirection: 'row' },
  panel: { flex: 1, borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  controls: { paddingTop: spacing.xs },
});

import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEACHER_STREAM } from '../../../../../functions/domain/liveClasses.js';
import { ErrorState, Pill, Row, Screen, ScrollBody, Text } from '../../../../components/index.js';
import { spacing } from '../../../../constants/theme.js';
import { useBackend } from '../../../../contexts/ServicesContext.js';
import { ThemeProvider } from '../../../../contexts/ThemeContext.js';
import { useUser } from '../../../../contexts/UserContext.js';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard.js';
import { getErrorReason } from '../../../../services/errors.js';
import { navigateBack } from '../../../../utils/navigation.js';
import { MediaErrorNotice } from '../../streams/MediaErrorNotice.js';
import { useRemoteStream } from '../../streams/useRemoteStream.js';
import { ClassChat } from '../chat/ClassChat.js';
import { ClassroomLayout } from '../ClassroomLayout.js';
import { startPresence } from '../presence.js';
import { StageButton } from '../Stage.js';
import { StudentControls } from './StudentControls.js';
import { StudentPoll } from './StudentPoll.js';
import { useAudioOnly } from './useAudioOnly.js';
import { useHand } from './useHand.js';
import { useStudentMicrophone } from './useStudentMicrophone.js';

function getStageStatus({ publisher, isConnected, hasConnected }, isAudioOnly) {
  if (!isConnected) {
    return hasConnected ? 'reconnecting' : 'connecting';
  }
  if (!publisher?.isMicrophoneOn) {
    return 'muted';
  }
  if (isAudioOnly) {
    return 'audioOnly';
  }
  return publisher.isCameraOn ? null : 'cameraOff';
}

function HandPill({ hand, microphone }) {
  const { t } = useTranslation();

  if (microphone.isOn) {
    return <Pill tone="success" icon="microphone" label={t('liveClasses.hands.youAreSpeaking')} />;
  }
  if (microphone.isSpeaker) {
    const isMuted = microphone.isConnected || microphone.error;
    const label = t(isMuted ? 'liveClasses.hands.youAreMuted' : 'liveClasses.stage.connecting');
    return <Pill tone="warning" icon="microphone-off" label={label} />;
  }
  if (hand.state !== 'raised') {
    return null;
  }
  const position = t('liveClasses.hands.position', { count: hand.position, ordinal: true });
  const label = hand.position > 0 ? t('liveClasses.hands.inLine', { position }) : t('liveClasses.hands.isRaised');
  return <Pill tone="accent" icon="hand-back-right" label={label} />;
}

/** The chat is passed as `children`, so that a change of the hand does not render its messages. */
function StudentClassroom({ session, stage, children }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { id, name } = useUser();
  // A change to another field of the user document must not restart the visit or lower the hand.
  const student = useMemo(() => ({ id, name }), [id, name]);
  const hand = useHand(session.id, student);
  const microphone = useStudentMicrophone(session, hand.state);

  useEffect(() => startPresence(backend, session.id, student), [backend, session.id, student]);

  const allowLeave = useLeaveGuard(true, {
    scheme: 'dark',
    title: t('liveClasses.room.leaveTitle'),
    message: t('liveClasses.room.leaveMessage'),
    confirmLabel: t('liveClasses.controls.leave'),
    cancelLabel: t('liveClasses.room.stay'),
    isDestructive: true,
  });

  function leaveClass() {
    allowLeave();
    navigateBack();
  }

  const microphoneNotice =
    hand.isUp && microphone.error ? <MediaErrorNotice error={microphone.error} onRetry={microphone.retry} /> : null;

  return (
    <ClassroomLayout
      session={session}
      stage={stage}
      sidebarWidth="38%"
      banner={session.poll ? <StudentPoll sessionId={session.id} poll={session.poll} /> : microphoneNotice}
      controls={<StudentControls hand={hand} microphone={microphone} onLeave={leaveClass} />}
    >
      <Row justify="space-between" canWrap aria-live="polite" style={styles.chatHeader}>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
          {t('liveClasses.chat.title')}
        </Text>
        <HandPill hand={hand} microphone={microphone} />
      </Row>
      {children}
    </ClassroomLayout>
  );
}

/** Connects a student to a live class. A failure of the first connection shows the retry screen. */
export function StudentRoom({ session }) {
  const { t } = useTranslation();
  const [isAudioOnly, toggleAudioOnly] = useAudioOnly();
  const teacherStream = useRemoteStream({
    sessionId: session.id,
    publisherId: isAudioOnly === null ? null : session.teacherId,
    streamName: TEACHER_STREAM,
    isAudioOnly,
  });
  const { publisher, stream, hasConnected, error, retry } = teacherStream;

  if (error && !hasConnected && getErrorReason(error) !== 'stream-not-ready') {
    return (
      <Screen isPlain title={session.title} subtitle={t('liveClasses.room.liveNow')}>
        <ScrollBody>
          <ErrorState
            icon="video-off-outline"
            title={t('liveClasses.room.unreachableTitle')}
            message={t('liveClasses.room.unreachableMessage')}
            onRetry={retry}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const stage = {
    stream: !isAudioOnly && publisher?.isCameraOn ? stream : null,
    status: getStageStatus(teacherStream, isAudioOnly),
    actions: (
      <StageButton
        icon="headphones"
        isActive={Boolean(isAudioOnly)}
        label={t(isAudioOnly ? 'liveClasses.controls.showVideo' : 'liveClasses.controls.audioOnly')}
        onPress={toggleAudioOnly}
      />
    ),
  };
  return (
    <ThemeProvider scheme="dark">
      <StudentClassroom session={session} stage={stage}>
        <ClassChat session={session} />
      </StudentClassroom>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  chatHeader: { minHeight: 44, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
});

import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, QueryView, Row, Screen, Skeleton, SkeletonBlock } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { navigateBack } from '../../../utils/navigation.js';
import { AssignmentStatusPill, LatePill } from '../AssignmentParts.js';
import { useSubmission } from '../queries.js';
import { GradeForm } from './GradeForm.js';
import { useNextSubmission } from './queries.js';
import { SubmissionPages } from './SubmissionPages.js';

function SubmissionReview({ submission, scope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const nextSubmission = useNextSubmission(submission, scope).data;
  const [isFullScreen, setIsFullScreen] = useState(false);
  // A resubmission does not replace the pages on screen until the teacher asks, so a grade is never for unseen pages.
  const [{ version, files }, setShownSubmission] = useState(submission);

  function openNextSubmission() {
    if (!navigation.isFocused()) {
      return;
    }
    if (nextSubmission) {
      router.setParams({ submissionId: nextSubmission.id });
    } else {
      navigateBack();
    }
  }

  const gradeForm = (
    <GradeForm
      key={String(submission.gradedAt)}
      submission={{ ...submission, version }}
      hasNext={Boolean(nextSubmission)}
      disabledReason={isOffline ? t('forms.offline') : undefined}
      onSaved={openNextSubmission}
    />
  );

  return (
    <Screen
      isPlain
      title={submission.studentName}
      subtitle={submission.assignmentTitle}
      actions={
        submission.status === 'submitted' ? (
          <LatePill submission={submission} />
        ) : (
          <AssignmentStatusPill status={submission.status} />
        )
      }
      hasOfflineBanner={false}
      footer={isFullScreen ? null : gradeForm}
    >
      {version === submission.version ? null : (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            message={t('assignments.wasReplaced')}
            action={{ label: t('assignments.showNewPages'), onPress: () => setShownSubmission(submission) }}
          />
        </View>
      )}
      <SubmissionPages
        key={version}
        files={files}
        isFullScreen={isFullScreen}
        onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
      />
    </Screen>
  );
}

function SubmissionSkeleton() {
  return (
    <Skeleton>
      <Row justify="space-between">
        <SkeletonBlock width={136} height={40} radius={radii.pill} />
        <SkeletonBlock width={96} height={40} radius={radii.pill} />
      </Row>
      <SkeletonBlock height={320} />
      <Row justify="space-between">
        <SkeletonBlock width="36%" height={52} />
        <SkeletonBlock width="61%" height={52} />
      </Row>
    </Skeleton>
  );
}

export function GradingScreen() {
  const { t } = useTranslation();
  const { submissionId, scope = 'all' } = useLocalSearchParams();
  const submissionQuery = useSubmission(submissionId);

  if (submissionQuery.data) {
    return <SubmissionReview key={submissionId} submission={submissionQuery.data} scope={scope} />;
  }
  return (
    <Screen isPlain title={t('assignments.gradingQueue')}>
      <QueryView query={submissionQuery} skeleton={<SubmissionSkeleton />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg },
});

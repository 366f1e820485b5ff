import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAssignmentStatus, MAX_ASSIGNMENT_FILE_COUNT } from '../../../../functions/domain/assignments.js';
import { Button, Notice, Screen, ScrollBody, Section, Text } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { formatDateTime } from '../../../utils/formatDate.js';
import { playResultHaptic } from '../../../utils/haptics.js';
import { AttachmentList, AttachmentPicker, useAttachments } from '../../media/index.js';
import { AssignmentDetails, WorkPills } from '../AssignmentParts.js';
import { useAssignmentActions } from '../queries.js';
import { FeedbackCard } from './FeedbackCard.js';

/** `children` render above the picker. A resubmission starts from the submitted files, and `onClose` ends it. */
function SubmissionEditor({ assignment, submission, headerProps, onClose, children }) {
  const { t } = useTranslation();
  const { submitAssignment } = useAssignmentActions();
  const isOffline = useIsOffline();
  const isPastDue = useNow() > assignment.dueAt;
  const attachments = useAttachments({
    draftKey: `submission:${assignment.id}:${submission?.version ?? 0}`,
    scope: 'submission',
    kinds: ['image', 'pdf'],
    maxCount: MAX_ASSIGNMENT_FILE_COUNT,
    initialPaths: submission?.files,
  });
  const isUnchanged = attachments.items.map(({ path }) => path).join() === submission?.files.join();

  async function submitFiles() {
    await submitAssignment(assignment.id, await attachments.uploadAll(assignment.id));
    await attachments.clear();
    playResultHaptic(true);
    onClose?.();
  }

  function getDisabledReason() {
    if (attachments.items.length === 0) {
      return t('assignments.addPagesFirst');
    }
    if (isUnchanged) {
      return t('assignments.changePagesFirst');
    }
    return isOffline ? t('assignments.submitOffline') : undefined;
  }

  const submitAction = useAction(submitFiles, { successMessage: t('assignments.wasSubmitted'), hasInlineError: true });
  const footer = (
    <>
      {submitAction.errorMessage ? <Notice tone="danger" message={submitAction.errorMessage} /> : null}
      <Button
        label={t('assignments.submit')}
        onPress={submitAction.run}
        isLoading={submitAction.isPending}
        disabledReason={getDisabledReason()}
      />
    </>
  );

  return (
    <Screen {...headerProps} footer={footer}>
      <ScrollBody>
        {children}
        <Section title={t('assignments.yourWork')} action={onClose && { label: t('common.cancel'), onPress: onClose }}>
          {isPastDue ? (
            <Notice tone="warning" icon="clock-alert-outline" message={t('assignments.lateWarning')} />
          ) : null}
          <AttachmentPicker attachments={attachments} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}

export function StudentAssignment({ assignment, submission, headerProps }) {
  const { t } = useTranslation();
  const [isReplacing, setIsReplacing] = useState(false);
  const status = getAssignmentStatus(assignment, submission, useNow());
  const canResubmit = status !== 'graded';
  const editorProps = { assignment, submission, headerProps };
  const review = submission?.gradedAt ? <FeedbackCard submission={submission} /> : null;
  const details = (
    <AssignmentDetails assignment={assignment} pills={<WorkPills status={status} submission={submission} />} />
  );

  if (!submission) {
    return <SubmissionEditor {...editorProps}>{details}</SubmissionEditor>;
  }
  if (isReplacing && canResubmit) {
    return (
      <SubmissionEditor
        {...editorProps}
        headerProps={{ ...headerProps, subtitle: assignment.title }}
        onClose={() => setIsReplacing(false)}
      >
        {review}
      </SubmissionEditor>
    );
  }

  const resubmitButton = (
    <Button
      label={t('assignments.resubmit')}
      variant={status === 'returned' ? 'primary' : 'secondary'}
      icon="pencil-outline"
      onPress={() => setIsReplacing(true)}
    />
  );
  return (
    <Screen {...headerProps} footer={canResubmit ? resubmitButton : null}>
      <ScrollBody>
        {status === 'submitted' ? <Notice tone="success" message={t('assignments.awaitingGrade')} /> : review}
        {details}
        <Section title={t('assignments.yourWork')}>
          <AttachmentList paths={submission.files} />
          <Text variant="caption" color="textSecondary">
            {t('assignments.submittedOn', { date: formatDateTime(submission.submittedAt) })}
          </Text>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

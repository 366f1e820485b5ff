import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorState, QuestionSkeleton, ScrollBody } from '../../../components/index.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { usePaper } from '../usePaper.js';
import { PaletteSheet } from './Palette.js';
import { PaperPage, ResponseRow } from './PaperPage.js';
import { QuestionHeading, QuestionPage } from './QuestionPage.js';
import { RunnerToolbar, StepButtons } from './RunnerControls.js';
import { RunnerFrame } from './RunnerFrame.js';
import { PaperFilesNotice, StorageNotice } from './RunnerNotices.js';
import { SubmitSheet } from './SubmitSheet.js';

function useQuestionIndex(session, questions) {
  const [questionIndex, setQuestionIndex] = useState(session.getQuestionIndex);
  const questionId = questions[questionIndex].id;

  useEffect(() => {
    session.showQuestion(questionId, questionIndex);
  }, [session, questionId, questionIndex]);
  useEffect(() => session.hideQuestion, [session]);

  return [questionIndex, (index) => setQuestionIndex(Math.min(questions.length - 1, Math.max(0, index)))];
}

function LoadedRunner({ session, paper }) {
  const { t } = useTranslation();
  const { questions, paperPath } = paper;
  const [questionIndex, showQuestion] = useQuestionIndex(session, questions);
  const [isGridVisible, setIsGridVisible] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);

  const moveByOffset = (offset) => showQuestion(questionIndex + offset);
  const openSummary = () => setOpenSheet('summary');
  const sheetProps = { session, questions, onClose: () => setOpenSheet(null) };

  function handlePaletteSelect(index) {
    showQuestion(index);
    setIsGridVisible(false);
    setOpenSheet(null);
  }

  const sectionPills = {
    options: [...new Set(questions.map(({ section }) => section))].map((section) => ({
      value: section,
      label: section || t('exams.generalSection'),
    })),
    value: questions[questionIndex].section,
    onChange: (selectedSection) => showQuestion(questions.findIndex(({ section }) => section === selectedSection)),
  };
  const viewPills = {
    options: [
      { value: false, label: t('exams.runner.paper') },
      { value: true, label: t('exams.runner.answerSheet') },
    ],
    value: isGridVisible,
    onChange: setIsGridVisible,
  };

  const toolbar = (
    <RunnerToolbar
      session={session}
      questionCount={questions.length}
      pills={paperPath ? viewPills : sectionPills}
      onOpenPalette={() => setOpenSheet('palette')}
    />
  );
  const footer = (
    <>
      <StorageNotice session={session} />
      <PaperFilesNotice paper={paper} />
      {paperPath && !isGridVisible ? (
        <Column>
          <QuestionHeading paper={paper} questionIndex={questionIndex} />
          <ResponseRow session={session} question={questions[questionIndex]} questionIndex={questionIndex} />
        </Column>
      ) : null}
      {isGridVisible ? (
        <Button label={t('exams.runner.submit')} onPress={openSummary} />
      ) : (
        <StepButtons
          isFirst={questionIndex === 0}
          isLast={questionIndex === questions.length - 1}
          onMove={moveByOffset}
          onSubmit={openSummary}
        />
      )}
    </>
  );

  return (
    <RunnerFrame session={session} headerContent={toolbar} footer={footer}>
      {paperPath ? (
        <PaperPage session={session} paper={paper} isGridVisible={isGridVisible} />
      ) : (
        <QuestionPage session={session} paper={paper} questionIndex={questionIndex} onMove={moveByOffset} />
      )}
      {openSheet === 'palette' ? (
        <PaletteSheet {...sheetProps} onSelect={handlePaletteSelect} onSubmit={openSummary} />
      ) : null}
      {openSheet === 'summary' ? <SubmitSheet {...sheetProps} /> : null}
    </RunnerFrame>
  );
}

export function TestRunner({ session }) {
  const { t } = useTranslation();
  const { data: paper, error, retry } = usePaper(session.testId);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLeaveGuard(true, {
    title: t('exams.runner.leaveTitle'),
    message: t('exams.runner.leaveMessage'),
    confirmLabel: t('exams.runner.leaveConfirm'),
    cancelLabel: t('exams.submit.cancel'),
  });

  if (paper) {
    return <LoadedRunner session={session} paper={paper} />;
  }
  return (
    <RunnerFrame session={session}>
      <ScrollBody>
        {error ? (
          <ErrorState error={error} onRetry={retry} title={t('exams.runner.downloadFailed')} />
        ) : (
          <QuestionSkeleton />
        )}
      </ScrollBody>
    </RunnerFrame>
  );
}

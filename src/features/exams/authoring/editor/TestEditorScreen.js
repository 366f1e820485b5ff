import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_QUESTION_COUNT } from '../../../../../functions/domain/testAuthoring.js';
import { Button, CardsSkeleton, HeaderButton, MenuSheet, Row, Screen, Text } from '../../../../components/index.js';
import { buildBlankQuestion, findInvalidField } from '../draftEdits.js';
import { EditableTestLoader } from '../EditableTestLoader.js';
import { useDraftActions } from '../queries.js';
import { AnswerKeyGrid } from './AnswerKeyGrid.js';
import { EditorSummary } from './EditorSummary.js';
import { NewTestForm } from './NewTestForm.js';
import { QuestionList, useQuestionSources } from './QuestionList.js';
import { QuestionMenu } from './QuestionMenu.js';
import { TestMenu } from './TestMenu.js';

/** Returns the translation key of the reason why the draft cannot be published, or null. */
function getPublishBlocker({ draft, isLocked }, incompleteQuestions) {
  if (isLocked) {
    return null;
  }
  if (draft.questions.length === 0) {
    return 'authoring.editor.needsQuestions';
  }
  if (draft.mode === 'paper' && !draft.paperPath) {
    return 'authoring.editor.needsPaper';
  }
  return incompleteQuestions.length > 0 ? 'authoring.editor.needsFixes' : null;
}

function EditorFooter({ editableTest, incompleteQuestions }) {
  const { t } = useTranslation();
  const { draft, test, isLocked } = editableTest;
  const { saveDraft, generateQuestionId } = useDraftActions();
  const questionSources = useQuestionSources(draft.id);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const publishBlocker = getPublishBlocker(editableTest, incompleteQuestions);
  const publishLabel = t(test ? 'authoring.editor.update' : 'authoring.editor.publish');

  function handleAdd() {
    if (draft.mode === 'paper') {
      const question = buildBlankQuestion(generateQuestionId(), draft.questions.at(-1));
      saveDraft({ ...draft, questions: [...draft.questions, question] });
    } else {
      setIsAddMenuOpen(true);
    }
  }

  return (
    <>
      <Row canWrap>
        {!isLocked && draft.questions.length < MAX_QUESTION_COUNT ? (
          <Button
            variant="secondary"
            icon="plus"
            label={t('common.add')}
            onPress={handleAdd}
            style={styles.secondary}
          />
        ) : null}
        <Button
          label={isLocked ? t('authoring.editor.extend') : publishLabel}
          trailingIcon="arrow-right"
          isDisabled={Boolean(publishBlocker)}
          onPress={() => router.push({ pathname: '/test-schedule', params: { testId: draft.id } })}
          style={styles.primary}
        />
      </Row>
      {publishBlocker ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t(publishBlocker)}
        </Text>
      ) : null}
      <MenuSheet
        isOpen={isAddMenuOpen}
        onClose={() => setIsAddMenuOpen(false)}
        title={t('authoring.editor.addQuestions')}
        items={questionSources}
      />
    </>
  );
}

function TestEditor({ editableTest }) {
  const { t } = useTranslation();
  const { draft, saveState, isLocked, hasEnded } = editableTest;
  const { id: testId, questions, mode } = draft;
  const [menuQuestionId, setMenuQuestionId] = useState(null);
  const incompleteQuestions = useMemo(
    () => questions.filter((question) => findInvalidField(question, mode)),
    [questions, mode],
  );
  const Body = mode === 'paper' ? AnswerKeyGrid : QuestionList;

  function openQuestion(questionId) {
    router.push({ pathname: isLocked ? '/test-preview' : '/test-question', params: { testId, questionId } });
  }

  const actions = (
    <>
      {(mode === 'paper' ? draft.paperPath : questions.length > 0) ? (
        <HeaderButton
          icon="eye-outline"
          label={t('authoring.preview.title')}
          onPress={() => router.push({ pathname: '/test-preview', params: { testId } })}
        />
      ) : null}
      <TestMenu editableTest={editableTest} />
    </>
  );

  return (
    <Screen
      title={draft.title}
      subtitle={t(`authoring.saveStates.${saveState}`)}
      actions={actions}
      offlineHint={isLocked ? null : t('authoring.offlineHint')}
      footer={hasEnded ? null : <EditorFooter editableTest={editableTest} incompleteQuestions={incompleteQuestions} />}
    >
      <Body
        draft={draft}
        isLocked={isLocked}
        header={
          <EditorSummary
            editableTest={editableTest}
            incompleteQuestions={incompleteQuestions}
            onOpenQuestion={openQuestion}
          />
        }
        onOpenQuestion={openQuestion}
        onOpenMenu={setMenuQuestionId}
      />
      <QuestionMenu
        draft={draft}
        questionId={menuQuestionId}
        onEdit={openQuestion}
        onClose={() => setMenuQuestionId(null)}
      />
    </Screen>
  );
}

export function TestEditorScreen() {
  const { t } = useTranslation();
  const { testId, batchId } = useLocalSearchParams();

  if (!testId) {
    return <NewTestForm batchId={batchId} />;
  }
  return (
    <EditableTestLoader title={t('authoring.editor.title')} skeleton={<CardsSkeleton />}>
      {(editableTest) => <TestEditor key={testId} editableTest={editableTest} />}
    </EditableTestLoader>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 3 },
});

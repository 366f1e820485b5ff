import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '../../../components/index.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { useLocalAttempts } from '../localAttempts.js';
import { PaletteLegend } from './Palette.js';

export function SubmitSheet({ session, questions, onClose }) {
  const { t } = useTranslation();
  const manager = useLocalAttempts((state) => state.manager);
  const isOffline = useIsOffline();
  const unansweredCount = questions.length - session.answerStore.getAnsweredCount();

  return (
    <Sheet title={t('exams.submit.title')} onClose={onClose}>
      <PaletteLegend session={session} questions={questions} />
      {unansweredCount > 0 ? (
        <Notice tone="warning" message={t('exams.submit.unanswered', { count: unansweredCount })} />
      ) : null}
      <Text color="textSecondary">{t(isOffline ? 'exams.submit.offlineMessage' : 'exams.submit.message')}</Text>
      <Button label={t('exams.submit.confirm')} onPress={() => manager.submitAttempt(session.testId)} />
      <Button label={t('exams.submit.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

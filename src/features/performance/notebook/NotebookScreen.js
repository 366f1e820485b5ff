import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  HeroCard,
  Icon,
  ListRow,
  Pill,
  QueryList,
  Row,
  Screen,
  Text,
} from '../../../components/index.js';
import { mapQuery } from '../../../hooks/queries.js';
import { formatDay } from '../../../utils/formatDate.js';
import { useNotebook, useQuestionPrefetch, useStoredCardCount } from './queries.js';
import { listNotebookTopics } from './reviewCards.js';

function TodayCard({ notebook: { cards, dueCards } }) {
  const { t } = useTranslation();
  const storedCount = useStoredCardCount(cards);
  const hasDueCards = dueCards.length > 0;

  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="title" color="onHero">
          {hasDueCards
            ? t('performance.notebook.dueCount', { count: dueCards.length })
            : t('performance.notebook.doneTitle')}
        </Text>
        <Text color="onHeroSecondary">
          {hasDueCards
            ? t('performance.notebook.noRankEffect')
            : t('performance.notebook.nextDue', { day: formatDay(cards[0].schedule.dueAt) })}
        </Text>
      </Column>
      {hasDueCards ? (
        <Button icon="play" label={t('performance.notebook.start')} onPress={() => router.push('/notebook-practice')} />
      ) : null}
      <Row gap="xs">
        <Icon
          name={storedCount === cards.length ? 'cellphone-check' : 'cellphone-arrow-down'}
          size={16}
          color="onHeroSecondary"
        />
        <Text variant="caption" color="onHeroSecondary">
          {t('performance.notebook.storedCount', { storedCount, cardCount: cards.length })}
        </Text>
      </Row>
    </HeroCard>
  );
}

export function NotebookScreen() {
  const { t } = useTranslation();
  const notebookQuery = useNotebook();
  const notebook = notebookQuery.data;
  useQuestionPrefetch(notebook?.cards);

  function renderTopic({ name, cardCount, dueCount }) {
    return (
      <ListRow
        icon={dueCount > 0 ? 'notebook-outline' : 'check'}
        tone={dueCount > 0 ? 'highlight' : 'success'}
        title={name || t('performance.notebook.noTopic')}
        subtitle={t('exams.questionCount', { count: cardCount })}
        trailing={
          dueCount > 0 ? <Pill tone="accent" label={t('performance.notebook.topicDue', { dueCount })} /> : undefined
        }
        onPress={() => router.push({ pathname: '/notebook-practice', params: { topic: name, scope: 'topic' } })}
      />
    );
  }

  return (
    <Screen title={t('performance.notebook.title')} subtitle={t('performance.notebook.purpose')}>
      <QueryList
        query={mapQuery(notebookQuery, listNotebookTopics)}
        header={notebook?.cards.length > 0 && <TodayCard notebook={notebook} />}
        getSectionTitle={() => t('performance.notebook.byTopic')}
        renderItem={renderTopic}
        emptyState={
          <EmptyState
            icon="notebook-outline"
            title={t('performance.notebook.emptyTitle')}
            message={t('performance.notebook.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, CountBadge, Row, Text, Touchable } from '../../../../components/index.js';
import { spacing } from '../../../../constants/theme.js';
import { useTheme } from '../../../../contexts/ThemeContext.js';
import { useHandQueue } from '../queries.js';
import { ClassRoster } from './ClassRoster.js';
import { HandQueue } from './HandQueue.js';
import { TeacherChat } from './TeacherChat.js';
import { TeacherPoll } from './TeacherPoll.js';

const TAB_KEYS = ['chat', 'hands', 'poll', 'people'];

const PanelTab = memo(function PanelTab({ tabKey, count, isActive, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => onSelect(tabKey)}
      style={[styles.tab, { borderColor: isActive ? colors.primary : colors.border }]}
    >
      <Text variant="bodyStrong" color={isActive ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
        {t(`liveClasses.tabs.${tabKey}`)}
      </Text>
      <CountBadge count={count} tone="primary" maxCount={9} />
    </Touchable>
  );
});

/**
 * The teacher's tabs. Chat stays mounted to keep its draft; the others unsubscribe when hidden.
 * Every raised hand renders this component, so the tabs and the chat are memoized.
 */
export function TeacherPanel({ session }) {
  const [activeKey, setActiveKey] = useState('chat');
  const queueQuery = useHandQueue(session.id);

  function renderTab(tabKey) {
    const count = tabKey === 'hands' ? queueQuery.data?.length : 0;
    return (
      <PanelTab key={tabKey} tabKey={tabKey} count={count} isActive={tabKey === activeKey} onSelect={setActiveKey} />
    );
  }

  return (
    <>
      <Row gap={null} align="stretch" role="tablist">
        {TAB_KEYS.map(renderTab)}
      </Row>
      <Column isFlexible style={activeKey === 'chat' ? styles.chat : styles.hidden}>
        <TeacherChat session={session} />
      </Column>
      {activeKey === 'hands' ? <HandQueue session={session} queueQuery={queueQuery} /> : null}
      {activeKey === 'poll' ? <TeacherPoll session={session} /> : null}
      {activeKey === 'people' ? <ClassRoster session={session} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  chat: { paddingTop: spacing.xs },
  hidden: { display: 'none' },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 46,
    borderBottomWidth: 2,
  },
});

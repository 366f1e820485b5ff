import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, ListRow, NetworkButton, Row, Text } from '../../../../components/index.js';
import { radii, spacing } from '../../../../constants/theme.js';
import { useServices } from '../../../../contexts/ServicesContext.js';
import { useTheme } from '../../../../contexts/ThemeContext.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useDraftActions } from '../queries.js';

// The column names belong to the file format, so they are not translated.
const COLUMN_NAMES = ['Question', 'Option A', 'Option B', 'Answer'];
const CHOICE_EXAMPLE = ['7 × 8 = ?', '54', '56', 'B'];
const NUMERIC_EXAMPLE = ['5 ÷ 2 = ?', '', '', '2.5'];

function ExampleRow({ cells, isHeader }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" accessible style={[styles.row, isHeader && { backgroundColor: colors.successTint }]}>
      {cells.map((cell, columnIndex) => (
        <Text
          key={COLUMN_NAMES[columnIndex]}
          variant={isHeader ? 'captionStrong' : 'caption'}
          color={isHeader ? 'success' : 'text'}
          maxFontSizeMultiplier={1.2}
          style={styles.cell}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

/** Explains the spreadsheet format with an example, and shares its template. */
export function FileGuide() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { documents } = useServices();
  const { getQuestionTemplate } = useDraftActions();
  const shareAction = useAction(async () => {
    const { csv } = await getQuestionTemplate();
    await documents.shareText({ fileName: 'question-template.csv', text: csv, contentType: 'text/csv' });
  });

  return (
    <Card style={styles.card}>
      <View>
        <ListRow
          icon="file-table-outline"
          tone="success"
          title={t('authoring.import.fileTitle')}
          subtitle={t('authoring.import.fileLimits')}
        />
        <View style={[styles.table, { borderColor: colors.border }]}>
          <ExampleRow cells={COLUMN_NAMES} isHeader />
          <ExampleRow cells={CHOICE_EXAMPLE} />
          <Divider />
          <ExampleRow cells={NUMERIC_EXAMPLE} />
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('authoring.import.fileColumns')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('authoring.import.fileAnswers')}
      </Text>
      <NetworkButton
        isCompact
        variant="muted"
        icon="share-variant-outline"
        label={t('authoring.import.shareTemplate')}
        isLoading={shareAction.isPending}
        onPress={shareAction.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  table: { borderWidth: 1, borderRadius: radii.input, overflow: 'hidden' },
  row: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
  cell: { flex: 1 },
});

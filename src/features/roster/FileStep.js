import { router, useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { rosterFileSchema } from '../../../functions/domain/roster.js';
import { useSchemaForm } from '../../components/form/index.js';
import { ListRow, NetworkButton, Notice, RowGroup, Screen, ScrollBody, Section } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { BatchField } from '../courses/BatchField.js';
import { useMyBatches } from '../courses/queries.js';
import { useRosterActions } from './queries.js';

const BATCH_SCHEMA = v.pick(rosterFileSchema, ['batchId']);

const GUIDE_ROWS = {
  format: { icon: 'file-table-outline', tone: 'success' },
  required: { icon: 'account-outline', tone: 'info' },
  optional: { icon: 'account-child-outline', tone: 'highlight' },
};

export function FileStep({ onPreview }) {
  const { t } = useTranslation();
  const { pickFile, previewRoster } = useRosterActions();
  const form = useSchemaForm(BATCH_SCHEMA, { batchId: useLocalSearchParams().batchId ?? '' });
  const hasNoBatch = useMyBatches().data?.length === 0;

  async function previewFile({ batchId }) {
    const file = await pickFile();
    if (file) {
      onPreview(await previewRoster({ batchId, file }));
    }
  }

  const previewAction = useAction(previewFile, { hasInlineError: true });
  const footer = (
    <>
      {previewAction.errorMessage ? <Notice tone="danger" message={previewAction.errorMessage} /> : null}
      <NetworkButton
        label={t(previewAction.isPending ? 'roster.checking' : 'roster.chooseFile')}
        icon="file-upload-outline"
        onPress={form.handleSubmit((values) => previewAction.run(values))}
        isLoading={previewAction.isPending}
      />
    </>
  );

  return (
    <Screen title={t('roster.title')} subtitle={t('roster.subtitle')} hasOfflineBanner={false} footer={footer}>
      <ScrollBody gap="lg">
        {hasNoBatch ? (
          <Notice
            tone="warning"
            title={t('roster.needsBatch')}
            action={{ label: t('roster.createBatch'), onPress: () => router.push('/catalog') }}
          />
        ) : null}
        <FormProvider {...form}>
          <BatchField hint={t('roster.batchHint')} />
        </FormProvider>
        <Section title={t('roster.guideTitle')}>
          <RowGroup>
            {Object.entries(GUIDE_ROWS).map(([rowName, appearance]) => (
              <ListRow
                key={rowName}
                {...appearance}
                title={t(`roster.guide.${rowName}.title`)}
                subtitle={t(`roster.guide.${rowName}.message`)}
              />
            ))}
          </RowGroup>
        </Section>
        <Notice icon="shield-check-outline" message={t('roster.repeatHint')} />
      </ScrollBody>
    </Screen>
  );
}

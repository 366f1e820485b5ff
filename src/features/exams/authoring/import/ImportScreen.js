import { getStringAsync } from 'expo-clipboard';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import {
  marksSchema,
  MAX_IMPORT_BYTES,
  negativeSchema,
  QUESTION_DEFAULTS,
} from '../../../../../functions/domain/testAuthoring.js';
import { Field, FormScreen, TextField, useFormDraft, useSchemaForm } from '../../../../components/form/index.js';
import { Button, Row } from '../../../../components/index.js';
import { useServices } from '../../../../contexts/ServicesContext.js';
import { useAction } from '../../../../hooks/useAction.js';
import { AppError } from '../../../../services/errors.js';
import { EditableTestLoader } from '../EditableTestLoader.js';
import { MarkingFields } from '../fieldPairs.js';
import { useDraftActions } from '../queries.js';
import { FileGuide } from './FileGuide.js';
import { ImportPreview } from './ImportPreview.js';

const markingEntries = { marks: marksSchema, negative: negativeSchema };
const fileImportSchema = v.object(markingEntries);
const textImportSchema = v.object({
  ...markingEntries,
  text: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_IMPORT_BYTES, 'errors.text-above-limit')),
});

function PastedTextFields() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'text' });
  // A paper often arrives as several messages, so each paste is appended.
  const pasteAction = useAction(async () =>
    field.onChange([field.value, await getStringAsync()].filter(Boolean).join('\n')),
  );

  return (
    <>
      <TextField
        name="text"
        label={t('authoring.import.paperText')}
        placeholder={t('authoring.import.textExample')}
        hint={t('authoring.import.textHint')}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        frameStyle={styles.paperText}
      />
      <Row canWrap>
        <Button
          variant="secondary"
          icon="content-paste"
          label={t('authoring.import.paste')}
          onPress={pasteAction.run}
          style={styles.pasteButton}
        />
        {field.value ? (
          <Button variant="muted" label={t('authoring.import.clear')} onPress={() => field.onChange('')} />
        ) : null}
      </Row>
    </>
  );
}

function ImportFlow({ draft, isFile, title }) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { parseQuestions } = useDraftActions();
  const [importResult, setImportResult] = useState(null);
  const { marks, negative } = draft.questions.at(-1) ?? QUESTION_DEFAULTS;
  const form = useSchemaForm(isFile ? fileImportSchema : textImportSchema, { text: '', marks, negative });
  const clearFormDraft = useFormDraft(form, `${isFile ? 'questionFile' : 'questionText'}:${draft.id}`);

  /** Resolves to the parser's result, or to null if the file picker was cancelled. */
  async function parseSource({ text, ...marking }) {
    const source = isFile ? await documents.pickFile({ maxBytes: MAX_IMPORT_BYTES }) : { text };
    const result = source && (await parseQuestions({ source, ...marking }));
    if (result?.isRefused) {
      const [error] = result.errors;
      throw new AppError(error.reason, 'The parser refused the whole input', error);
    }
    return result;
  }

  if (importResult) {
    return (
      <ImportPreview
        draft={draft}
        importResult={importResult}
        isFile={isFile}
        onBack={() => setImportResult(null)}
        onAdded={clearFormDraft}
      />
    );
  }
  return (
    <FormScreen
      title={title}
      subtitle={draft.title}
      form={form}
      submitLabel={t(isFile ? 'authoring.import.chooseFile' : 'authoring.import.check')}
      onSubmit={parseSource}
      onSuccess={setImportResult}
      isDraftSaved
    >
      {isFile ? <FileGuide /> : <PastedTextFields />}
      <Field hint={t('authoring.import.markingHint')}>
        <MarkingFields />
      </Field>
    </FormScreen>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const isFile = useLocalSearchParams().source === 'file';
  const title = t(isFile ? 'authoring.sources.fileTitle' : 'authoring.sources.textTitle');

  return (
    <EditableTestLoader title={title}>
      {({ draft }) => <ImportFlow draft={draft} isFile={isFile} title={title} />}
    </EditableTestLoader>
  );
}

const styles = StyleSheet.create({
  paperText: { height: 220 },
  pasteButton: { flexGrow: 1 },
});

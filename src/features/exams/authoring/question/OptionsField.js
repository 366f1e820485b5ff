import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseOptionIndexes } from '../../../../../functions/domain/scoring.js';
import {
  joinOptionIndexes,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
} from '../../../../../functions/domain/testAuthoring.js';
import { Field, TextField } from '../../../../components/form/index.js';
import { Icon, Row, Text, TextLink, Touchable } from '../../../../components/index.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../../constants/theme.js';
import { useTheme } from '../../../../contexts/ThemeContext.js';
import { getOptionLetter, toggleOption } from '../../answerInput.js';

function KeyToggle({ optionIndex, allowMultiple, keyField }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const letter = getOptionLetter(optionIndex);
  const isCorrect = parseOptionIndexes(keyField.value).includes(optionIndex);

  return (
    <Touchable
      role={allowMultiple ? 'checkbox' : 'radio'}
      label={t('authoring.question.markCorrect', { letter })}
      aria-checked={isCorrect}
      onPress={() => keyField.onChange(toggleOption({ allowMultiple }, keyField.value, optionIndex))}
      style={[
        styles.toggle,
        { borderRadius: allowMultiple ? spacing.md : radii.pill },
        { backgroundColor: isCorrect ? colors.success : colors.surfaceMuted, borderColor: colors.border },
      ]}
    >
      {isCorrect ? (
        <Icon name="check-bold" size={20} color="surface" />
      ) : (
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {letter}
        </Text>
      )}
    </Touchable>
  );
}

/** The options of a multiple-choice question and its key. Without `hasTexts`, only the letters are shown. */
export function OptionsField({ hasTexts }) {
  const { t } = useTranslation();
  const { getValues, reset } = useFormContext();
  const { field: keyField, fieldState } = useController({ name: 'correct' });
  const [options, allowMultiple] = useWatch({ name: ['options', 'allowMultiple'] });

  function setOptions(nextOptions) {
    const correct = joinOptionIndexes(parseOptionIndexes(keyField.value).filter((index) => index < nextOptions.length));
    reset({ ...getValues(), options: nextOptions, correct });
  }

  function renderToggle(_option, optionIndex) {
    return <KeyToggle key={optionIndex} optionIndex={optionIndex} allowMultiple={allowMultiple} keyField={keyField} />;
  }

  function renderOption(option, optionIndex) {
    const label = t('authoring.question.option', { letter: getOptionLetter(optionIndex) });
    return (
      <Row key={optionIndex} align="flex-start">
        {renderToggle(option, optionIndex)}
        <TextField
          name={`options.${optionIndex}`}
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          nextName={optionIndex < options.length - 1 ? `options.${optionIndex + 1}` : undefined}
          style={styles.input}
        />
      </Row>
    );
  }

  return (
    <Field>
      <Field
        label={t(allowMultiple ? 'authoring.question.optionsMultiple' : 'authoring.question.optionsSingle')}
        errorMessage={options.length > MAX_OPTION_COUNT ? 'validation.tooMany' : fieldState.error?.message}
      >
        {hasTexts ? options.map(renderOption) : <Row canWrap>{options.map(renderToggle)}</Row>}
      </Field>
      <Row justify="space-between" canWrap style={styles.links}>
        {options.length < MAX_OPTION_COUNT ? (
          <TextLink
            icon="plus"
            label={t('authoring.question.addOption')}
            onPress={() => setOptions([...options, ''])}
          />
        ) : null}
        {options.length > MIN_OPTION_COUNT ? (
          <TextLink
            color="textSecondary"
            label={t('authoring.question.removeOption', { letter: getOptionLetter(options.length - 1) })}
            onPress={() => setOptions(options.slice(0, -1))}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginTop: spacing.xs,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { flex: 1 },
  links: { marginVertical: -spacing.sm },
});

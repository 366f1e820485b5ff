import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { QueryView } from './QueryView.js';
import { SearchField } from './SearchField.js';
import { Sheet } from './Sheet.js';
import { RowsSkeleton } from './Skeleton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const SEARCHABLE_OPTION_COUNT = 12;
const SELECTION_ICONS = {
  radio: { true: 'radiobox-marked', false: 'radiobox-blank' },
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline' },
};

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((candidate) => candidate !== value) : [...values, value];
}

/**
 * Picks from `options` (`[{ value, label, subtitle, leading }]`). With `isMultiple`, `value` is an array.
 * If the options come from `pagedQuery`, a button loads the next page and a search loads every page.
 */
export function OptionSheet({
  isOpen,
  onClose,
  title,
  options,
  pagedQuery,
  value,
  onChange,
  isMultiple = false,
  emptyMessage,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const role = isMultiple ? 'checkbox' : 'radio';
  const visibleOptions = options.filter(({ label }) => label.toLowerCase().includes(searchText.trim().toLowerCase()));
  const { hasMore, loadMore } = pagedQuery ?? {};

  useEffect(() => {
    if (searchText && hasMore) {
      loadMore();
    }
  }, [searchText, hasMore, loadMore]);

  function selectOption(optionValue) {
    onChange(isMultiple ? toggleValue(value, optionValue) : optionValue);
    if (!isMultiple) {
      onClose();
    }
  }

  function renderOption({ value: optionValue, label, subtitle, leading }) {
    const isSelected = isMultiple ? value.includes(optionValue) : value === optionValue;
    return (
      <Touchable
        key={String(optionValue)}
        role={role}
        label={label}
        aria-checked={isSelected}
        onPress={() => selectOption(optionValue)}
      >
        <ListRow
          title={label}
          subtitle={subtitle}
          leading={leading}
          indicator={<Icon name={SELECTION_ICONS[role][isSelected]} />}
        />
      </Touchable>
    );
  }

  function renderPlaceholder() {
    const message = (
      <Text color="textSecondary">{(options.length === 0 && emptyMessage) || t('common.noMatches')}</Text>
    );
    if (!pagedQuery) {
      return message;
    }
    return (
      <QueryView query={pagedQuery} skeleton={<RowsSkeleton count={2} />} isInline>
        {() => message}
      </QueryView>
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {options.length > SEARCHABLE_OPTION_COUNT ? (
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      ) : null}
      {visibleOptions.length > 0 ? <View>{visibleOptions.map(renderOption)}</View> : renderPlaceholder()}
      {hasMore ? <Button variant="secondary" label={t('common.showMore')} onPress={loadMore} /> : null}
      {isMultiple ? <Button label={t('common.done')} onPress={onClose} /> : null}
    </Sheet>
  );
}

import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { HOUR_MS } from '../../../functions/domain/durations.js';
import { canDeleteMaterial, getMaterialBadge } from '../../../functions/domain/materials.js';
import { Column, EmptyState, FilterPills, FloatingActionArea, QueryList, SearchField } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { mapQuery } from '../../hooks/queries.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useNow } from '../../hooks/useNow.js';
import { useInstitute } from '../../services/institute.js';
import { MaterialMenu } from './MaterialMenu.js';
import { MaterialRow } from './MaterialRow.js';
import { MATERIAL_PAGE_SIZE, useMaterials } from './queries.js';
import { useSeenVersions } from './seenVersions.js';

function arrangeInSections(materials, getSectionTitle) {
  const rows = materials.map((material, index) => ({
    id: material.id,
    material,
    sectionTitle: getSectionTitle(material, index),
  }));
  return [...groupByKey(rows, ({ sectionTitle }) => sectionTitle).values()].flat();
}

function MaterialEmptyState({ isFiltered, addAction, onClearFilters }) {
  const { t } = useTranslation();

  if (isFiltered) {
    return (
      <EmptyState
        icon="file-search-outline"
        title={t('materials.noMatchTitle')}
        message={t('materials.noMatchMessage')}
        action={{ label: t('materials.showAll'), variant: 'secondary', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('materials.emptyTitle')}
      message={t(addAction ? 'materials.emptyTeacherMessage' : 'materials.emptyMessage')}
      action={addAction}
    />
  );
}

export function MaterialTab({ batch }) {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow(HOUR_MS);
  const subjects = useInstitute((institute) => institute.subjects);
  const seenVersions = useSeenVersions();
  const [subject, setSubject] = useState(null);
  const [typedText, setTypedText] = useState('');
  const [menuMaterial, setMenuMaterial] = useState(null);
  const searchText = useDebouncedValue(typedText.trim());
  const materialsQuery = useMaterials({ batchId: batch.id, subject, searchText });

  const isFiltered = Boolean(subject || searchText);
  const isBatchEmpty = !isFiltered && materialsQuery.data?.length === 0;
  const hasBadges = user.role === 'student' && seenVersions !== null;
  const addAction = user.role === 'teacher' && {
    icon: 'plus',
    label: t('materials.add'),
    onPress: () => router.push(`/material-form?batchId=${batch.id}`),
  };

  // Only the first page is grouped by subject, so that a later page does not insert rows above the reader.
  function getSectionTitle(material, index) {
    if (subject) {
      return material.chapter;
    }
    return searchText || index < MATERIAL_PAGE_SIZE ? material.subject : t('materials.earlier');
  }

  function clearFilters() {
    setSubject(null);
    setTypedText('');
  }

  function renderRow({ material }) {
    return (
      <MaterialRow
        material={material}
        badge={hasBadges ? getMaterialBadge(material, seenVersions[material.id], now) : null}
        onManage={canDeleteMaterial(user, material, batch) ? () => setMenuMaterial(material) : undefined}
      />
    );
  }

  const filters = (
    <Column gap="sm">
      <SearchField label={t('materials.search')} value={typedText} onChangeText={setTypedText} />
      <FilterPills
        options={[{ value: null, label: t('common.all') }, ...subjects.map((name) => ({ value: name, label: name }))]}
        value={subject}
        onChange={setSubject}
      />
    </Column>
  );
  return (
    <FloatingActionArea action={materialsQuery.data?.length ? addAction : null}>
      <QueryList
        query={mapQuery(materialsQuery, (materials) => arrangeInSections(materials, getSectionTitle))}
        header={isBatchEmpty ? null : filters}
        getSectionTitle={({ sectionTitle }) => sectionTitle}
        renderItem={renderRow}
        emptyState={<MaterialEmptyState isFiltered={isFiltered} addAction={addAction} onClearFilters={clearFilters} />}
      />
      {menuMaterial ? <MaterialMenu material={menuMaterial} onClose={() => setMenuMaterial(null)} /> : null}
    </FloatingActionArea>
  );
}

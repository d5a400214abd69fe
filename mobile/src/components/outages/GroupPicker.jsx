import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterGroups } from '../../utils/outageText';
import EmptyState from '../common/EmptyState';
import SearchField from '../common/SearchField';
import GroupGrid from './GroupGrid';

export default function GroupPicker({ groups, ...gridProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="calendar-edit"
        title={t('outages.notConnected.title')}
        message={t('outages.notConnected.message')}
      />
    );
  }

  const matchingGroups = filterGroups(groups, query);
  return (
    <>
      <SearchField
        label={t('outages.picker.searchGroup')}
        inputMode="decimal"
        value={query}
        onChange={setQuery}
      />
      {matchingGroups.length > 0 ? (
        <GroupGrid groups={matchingGroups} {...gridProps} />
      ) : (
        <EmptyState
          icon="magnify"
          title={t('outages.picker.noMatch')}
          message={t('outages.picker.hint')}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterGroups } from '../../utils/outageText';
import Card from '../common/Card';
import ChoiceGrid from '../common/ChoiceGrid';
import EmptyState from '../common/EmptyState';
import SearchField from '../common/SearchField';
import Typography from '../common/Typography';

export default function GroupPicker({ groups, selectedGroup, onSelect }) {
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
        <Card title={t('outages.picker.groupTitle')}>
          <Typography variant="caption" color="muted">
            {t('outages.picker.hint')}
          </Typography>
          <ChoiceGrid
            label={t('outages.picker.groupTitle')}
            options={matchingGroups.map(group => ({ value: group, label: group }))}
            value={selectedGroup}
            onChange={onSelect}
          />
        </Card>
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

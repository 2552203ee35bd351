import type { ReviewFigures } from '@home-care-crm/core/reviews/figures';
import { INVITE_FILTERS } from '@home-care-crm/core/reviews/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResultsView } from '../../../hooks/reviews/useResultsView';
import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { IconButton } from '../../common/IconButton';
import { SearchField } from '../../common/SearchField';
import { SelectSheet } from '../../common/Select';
import { INVITE_LOOKS } from './inviteFacts';

const RATINGS = [5, 4, 3, 2, 1];

interface ResultsToolbarProps {
  view: ResultsView;
  totals: ReviewFigures['totals'] | undefined;
  onAdd: () => void;
  onImport: () => void;
}

export function ResultsToolbar({
  view,
  totals,
  onAdd,
  onImport,
}: ResultsToolbarProps): ReactElement {
  const { t } = useTranslation();

  const [filtering, setFiltering] = useState(false);
  const { list, status, rating, search, change } = view;
  const filters =
    list === 'invites'
      ? INVITE_FILTERS.map(own => ({
          ...INVITE_LOOKS[own],
          label: t(`reviews.status.${own}`),
          isOn: own === status,
          choice: { status: own },
        }))
      : RATINGS.map(count => ({
          icon: 'star' as const,
          label: t('reviews.stars', { count }),
          isOn: count === rating,
          choice: { rating: count },
        }));
  const filter = filters.find(({ isOn }) => isOn);
  const unfiltered = list === 'invites' ? { status: undefined } : { rating: undefined };

  return (
    <View className="-my-1 gap-1">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          {(['invites', 'reviews'] as const).map(own => (
            <Chip
              key={own}
              label={t(`reviews.tabs.${own}`)}
              count={totals?.[own]}
              selected={list === own}
              onPress={() => change({ list: own })}
            />
          ))}
          {filter && (
            <Chip
              selected
              label={filter.label}
              aria-label={t('reviews.clearFilter', { filter: filter.label })}
              trailingIcon="close"
              onPress={() => change(unfiltered)}
            />
          )}
        </View>
        <IconButton
          variant="bare"
          icon="tune-variant"
          label={t('reviews.filter')}
          onPress={() => setFiltering(true)}
        />
        <IconButton
          variant="bare"
          icon={search === undefined ? 'magnify' : 'magnify-close'}
          label={t(search === undefined ? 'common.search' : 'reviews.closeSearch')}
          onPress={() => change({ search: search === undefined ? '' : undefined })}
        />
      </View>
      {search !== undefined && (
        <View className="pb-1">
          <SearchField
            autoFocus
            placeholder={t(`reviews.search.${list}`)}
            value={search}
            onChangeText={typed => change({ search: typed })}
          />
        </View>
      )}
      {list === 'reviews' && (
        <View className="-mt-1 flex-row flex-wrap gap-x-2">
          <Button variant="tint" icon="plus" label={t('reviews.add.title')} onPress={onAdd} />
          <Button
            variant="tint"
            icon="file-upload-outline"
            label={t('reviews.import.title')}
            onPress={onImport}
          />
        </View>
      )}
      <SelectSheet
        visible={filtering}
        title={t('reviews.filter')}
        choices={[
          { value: -1, label: t('reviews.all'), icon: 'format-list-bulleted' },
          ...filters.map(({ label, icon }, value) => ({ value, label, icon })),
        ]}
        value={filters.findIndex(({ isOn }) => isOn)}
        onChange={place => change(filters[place]?.choice ?? unfiltered)}
        onClose={() => setFiltering(false)}
      />
    </View>
  );
}

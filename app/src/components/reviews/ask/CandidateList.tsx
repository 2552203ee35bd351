import type { Candidate } from '@home-care-crm/core/reviews/invites';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Picker } from '../../../hooks/reviews/usePicker';
import { openTab } from '../../../navigation/navigate';
import { EmptyState, NoResults } from '../../common/EmptyState';
import { PagedList } from '../../common/PagedList';
import { LoadingRows } from '../../common/QueryView';
import { CandidateRow } from './CandidateRow';
import { PauseSheet } from './PauseSheet';

function NobodyListed({ picker }: { picker: Picker }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('reviews.ask.showEveryone'), onPress: () => picker.showList('all') };
  if (picker.search) return <NoResults />;
  if (picker.list === 'selected' && picker.chosen.length > 0) return <LoadingRows />;
  if (picker.tag) return <NoResults hint={t('reviews.ask.noneTagged')} />;
  if (picker.list !== 'all') {
    const hint = picker.list === 'ready' ? t('reviews.ask.readyHint') : undefined;
    const title = t('reviews.ask.nobody');
    return <EmptyState icon="account-search-outline" title={title} hint={hint} action={action} />;
  }
  return (
    <EmptyState
      icon="account-multiple-outline"
      title={t('reviews.ask.noContacts')}
      hint={t('reviews.ask.noContactsHint')}
      action={{ label: t('reviews.ask.toContacts'), onPress: () => openTab('Contacts') }}
    />
  );
}

const isCautioned = ({ obstacle, cautions }: Candidate): boolean =>
  !obstacle && cautions.length > 0;

interface CandidateListProps {
  picker: Picker;
  /** The chosen people, who may have cautions that come of being chosen together. */
  previewed: Candidate[];
}

export function CandidateList({ picker, previewed }: CandidateListProps): ReactElement {
  const [pausing, setPausing] = useState<Candidate | null>(null);
  const chosen = new Set(picker.chosen);
  const previewedById = new Map(previewed.map(candidate => [candidate.id, candidate]));
  // Of a thousand people, the few who need a second look must not be at the bottom.
  const cautionedFirst = [...previewed].sort(
    (a, b) => Number(isCautioned(b)) - Number(isCautioned(a)),
  );
  const listed = picker.candidates.items.map(item => previewedById.get(item.id) ?? item);
  return (
    <>
      <PagedList
        joined
        query={picker.candidates.query}
        {...(picker.list === 'selected'
          ? { items: cautionedFirst, onEndReached: null }
          : { items: listed })}
        empty={<NobodyListed picker={picker} />}
        renderRow={candidate => (
          <CandidateRow
            candidate={candidate}
            chosen={chosen.has(candidate.id)}
            onToggle={() => picker.toggle(candidate.id)}
            onPause={() => setPausing(candidate)}
          />
        )}
      />
      {pausing && <PauseSheet candidate={pausing} onClose={() => setPausing(null)} />}
    </>
  );
}

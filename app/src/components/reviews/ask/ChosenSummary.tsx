import type { Candidate } from '@home-care-crm/core/reviews/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '../../../hooks/useContactName';
import { AppText } from '../../common/AppText';
import { Section } from '../../common/Card';
import { Chip, ChipRow } from '../../common/Chip';

const MOST_NAMED = 12;

interface ChosenSummaryProps {
  chosen: Candidate[];
  onRemove: (contactId: string) => void;
}

/** Everyone who is chosen, from whichever list, by what will happen to their invitation. */
export function ChosenSummary({ chosen, onRemove }: ChosenSummaryProps): ReactElement[] {
  const { t } = useTranslation();
  const nameOf = useContactName();
  const groups = [
    ['going', chosen.filter(({ obstacle }) => !obstacle)],
    ['skipped', chosen.filter(({ obstacle }) => obstacle)],
  ] as const;

  return groups
    .filter(([, people]) => people.length > 0)
    .map(([group, people]) => (
      <Section key={group} title={t(`reviews.chosen.${group}`, { count: people.length })}>
        <ChipRow wrap>
          {people.slice(0, MOST_NAMED).map(person => (
            <Chip
              key={person.id}
              label={nameOf(person)}
              aria-label={t('reviews.chosen.remove', { name: nameOf(person) })}
              icon={group === 'going' && person.cautions.length > 0 ? 'alert-outline' : undefined}
              trailingIcon="close"
              onPress={() => onRemove(person.id)}
            />
          ))}
        </ChipRow>
        {people.length > MOST_NAMED && (
          <AppText variant="small" color="secondary">
            {t('reviews.chosen.more', { count: people.length - MOST_NAMED })}
          </AppText>
        )}
      </Section>
    ));
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../i18n/formats';
import { Button } from '../../common/Button';
import { RowCard, Section } from '../../common/Card';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 50;

interface ShortListProps<Item> {
  title: string;
  items: Item[];
  /** When there are more than `items`. */
  total?: number;
  renderRow: (item: Item, index: number) => ReactElement;
}

/** The first rows of what may be a very long list. An empty one is not drawn. */
export function ShortList<Item>({
  title,
  items,
  total = items.length,
  renderRow,
}: ShortListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} · ${formatNumber(total)}`}>
      <RowCard>
        {items.slice(0, shown).map(renderRow)}
        {items.length > shown && (
          <Button
            variant="link"
            label={t('contacts.import.more')}
            onPress={() => setShown(shown + SHOWN_PER_TAP)}
          />
        )}
      </RowCard>
    </Section>
  );
}

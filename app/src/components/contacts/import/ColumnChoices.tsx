import {
  COLUMN_USES,
  type ColumnUse,
  type ImportColumn,
} from '@home-care-crm/core/contacts/importing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { RowCard, Section } from '../../common/Card';
import { Row } from '../../common/Row';
import { SelectSheet } from '../../common/Select';

interface ColumnChoicesProps {
  columns: ImportColumn[];
  onChange: (uses: ColumnUse[]) => void;
}

/** What each column of the file is taken to be. Those left out are folded away. */
export function ColumnChoices({ columns, onChange }: ColumnChoicesProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<number>();
  const [showingAll, setShowingAll] = useState(columns.every(({ use }) => use === 'ignore'));
  const filled = [...columns.entries()].filter(([, { example }]) => example !== '');
  const shown = filled.filter(([, { use }]) => showingAll || use !== 'ignore');
  const headingOf = (place: number): string =>
    columns[place]?.heading || t('contacts.import.column', { place: place + 1 });
  return (
    <Section title={t('contacts.import.columns')} hint={t('contacts.import.columnsHint')}>
      <RowCard>
        {shown.map(([place, { example, use }]) => (
          <Row
            key={place}
            label={headingOf(place)}
            hint={example}
            value={t(`contacts.import.use.${use}`)}
            onPress={() => setOpen(place)}
          />
        ))}
        {shown.length < filled.length && (
          <Button
            variant="link"
            label={t('contacts.import.leftOut', { count: filled.length - shown.length })}
            onPress={() => setShowingAll(true)}
          />
        )}
      </RowCard>
      {open !== undefined && (
        <SelectSheet
          visible
          title={headingOf(open)}
          choices={COLUMN_USES.map(value => ({ value, label: t(`contacts.import.use.${value}`) }))}
          value={columns[open]?.use}
          onChange={chosen => {
            setShowingAll(showingAll || chosen === 'ignore');
            onChange(columns.map(({ use }, place) => (place === open ? chosen : use)));
          }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}

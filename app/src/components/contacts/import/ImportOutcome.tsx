import type { ImportResult } from '@home-care-crm/core/contacts/importing';
import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../hooks/useAccount';
import { Avatar } from '../../common/Avatar';
import { FigureTiles } from '../../common/FigureTiles';
import { Row } from '../../common/Row';
import { ShortList } from './ShortList';

/** What an import will do, or did, and why. */
export function ImportOutcome({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  return (
    <>
      <FigureTiles
        figures={[
          { label: t('contacts.import.created'), value: result.created, color: 'success' },
          { label: t('contacts.import.updated'), value: result.updated, color: 'info' },
          { label: t('contacts.import.unchanged'), value: result.unchanged, color: 'secondary' },
          { label: t('contacts.import.skipped'), value: result.skipped.length, color: 'warning' },
        ]}
      />
      {(['skipped', 'warnings'] as const).map(kind => (
        <ShortList
          key={kind}
          title={t(`contacts.import.${kind}`)}
          items={result[kind]}
          renderRow={({ row, message }, index) => (
            <Row
              key={index}
              icon={kind === 'skipped' ? 'cancel' : 'alert-outline'}
              tone="warning"
              label={t('contacts.import.row', { row })}
              hint={message}
            />
          )}
        />
      ))}
      {(['created', 'updated'] as const).map(outcome => (
        <ShortList
          key={outcome}
          title={t(`contacts.import.${outcome}`)}
          items={result.people.filter(person => person.outcome === outcome)}
          total={result[outcome]}
          renderRow={({ row, name, phone, email }) => {
            const [label = '', ...reach] = [
              name,
              formatPhone(phone ?? '', country),
              email ?? '',
            ].filter(Boolean);
            return (
              <Row
                key={row}
                leading={<Avatar name={label} size={36} />}
                label={label}
                hint={reach.join(' · ')}
              />
            );
          }}
        />
      ))}
    </>
  );
}

import { RELATIONS } from '@home-care-crm/core/contacts/circle';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLink } from '../../../hooks/contacts/useCircle';
import { useContactName } from '../../../hooks/useContactName';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { useShortName } from './useShortName';

type Two = [Contact, Contact];

/** A circle forms around the client, so the other person is the one described. */
const aroundClient = ([one, other]: Two): Two =>
  one.type === 'client' && other.type !== 'client' ? [other, one] : [one, other];

interface RelationSheetProps {
  people: Two;
  onClose: () => void;
}

export function RelationSheet({ people, onClose }: RelationSheetProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useContactName();
  const shortNameOf = useShortName();
  const [[person, centre], setOrder] = useState(aroundClient(people));
  const link = useLink();
  return (
    <Sheet
      visible
      title={t('contacts.circle.ask', { name: nameOf(person) })}
      header={
        <Button
          variant="tint"
          icon="swap-horizontal"
          label={t('contacts.circle.swap', { name: shortNameOf(centre) })}
          className="self-start"
          onPress={() => setOrder([centre, person])}
        />
      }
      onClose={onClose}
    >
      {RELATIONS.map(relation => (
        <Row
          key={relation}
          label={t(`contacts.role.${relation}`, { name: shortNameOf(centre) })}
          disabled={link.isPending}
          trailing={null}
          onPress={() =>
            link.mutate(
              { contactId: person.id, otherId: centre.id, relation },
              { onSuccess: onClose },
            )
          }
        />
      ))}
    </Sheet>
  );
}

import type { User } from '@home-care-crm/core/accounts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useStaff } from '../../hooks/useStaff';
import { Avatar } from '../common/Avatar';
import { SelectSheet } from '../common/Select';

interface AssignSheetProps {
  /** Undefined when several threads have different people. */
  assigneeId: string | null | undefined;
  onAssign: (assignee: User | null) => void;
  onClose: () => void;
}

export function AssignSheet({ assigneeId, onAssign, onClose }: AssignSheetProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const people = [user, ...(useStaff().data ?? []).filter(({ id }) => id !== user.id)];
  return (
    <SelectSheet<string | null>
      visible
      title={t('inbox.assign.title')}
      choices={[
        ...people.map(({ id, displayName: name }) => ({
          value: id,
          label: id === user.id ? t('inbox.assign.me', { name }) : name,
          leading: <Avatar name={name} size={36} tone="tint" />,
        })),
        {
          value: null,
          label: t('inbox.assign.nobody'),
          icon: 'account-off-outline',
          tone: 'neutral',
        },
      ]}
      value={assigneeId}
      onChange={chosen => onAssign(people.find(({ id }) => id === chosen) ?? null)}
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { RowGroup } from '../rows/RowGroup';
import { ChangeRow } from './ChangeRow';

/** The few changes of the guide or a preset. A restore can have thousands, so its page virtualizes the same rows. */
export function ChangeList({ changes, isApplied }) {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  return (
    <RowGroup title={t(isApplied ? 'changes.appliedTitle' : 'changes.pendingTitle')}>
      {changes.map((change, index) => (
        <ChangeRow key={index} change={change} />
      ))}
    </RowGroup>
  );
}

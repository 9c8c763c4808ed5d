import { mapButtons } from '../configuration/configUpdates';
import { getKeyIdentity } from '../configuration/learnedKeys';
import { listChanges } from './configChanges';

// A mark belongs to the physical button, and a learned key can have another ID in the backup.
const getPhysicalId = ({ buttonId, key }) => (key ? getKeyIdentity(key) : buttonId);

/**
 * Returns the `changes` that restore `backup`, and the `markedButtons` of the backup whose broken mark differs from
 * this phone's. Those marks are restored only if `shouldRestoreMarks`. A backup in format 1 has none.
 */
export function planRestore(config, backup, shouldRestoreMarks) {
  const brokenIds = new Set(
    Object.values(config.buttons)
      .filter(({ isBroken }) => isBroken)
      .map(getPhysicalId),
  );
  const isBrokenHere = (button) => brokenIds.has(getPhysicalId(button));
  const markedButtons = backup.hasBrokenMarks
    ? Object.values(backup.buttons).filter((button) => button.isBroken !== isBrokenHere(button))
    : [];
  const nextConfig =
    backup.hasBrokenMarks && shouldRestoreMarks
      ? backup
      : mapButtons(backup, (button) => ({ ...button, isBroken: isBrokenHere(button) }));
  return { changes: listChanges(config, nextConfig), markedButtons };
}

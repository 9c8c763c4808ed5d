import { useTranslation } from 'react-i18next';

import { Button } from '../base/Button';
import { ExpandableRow } from '../rows/ExpandableRow';

const SETTINGS_SCREEN_IDS = { restrictedSettings: 'appInfo', battery: 'battery' };

/** An answer to why the accessibility service is not running. */
export function HelpRow({ topicId, onOpenSettings }) {
  const { t } = useTranslation();
  const screenId = SETTINGS_SCREEN_IDS[topicId];
  // Advanced Protection is known to be on when its topic is listed; the other causes are only possible.
  const isCertainCause = topicId === 'advancedProtection';

  return (
    <ExpandableRow
      title={t(`help.${topicId}.title`)}
      text={t(`help.${topicId}.message`)}
      isInitiallyExpanded={isCertainCause}
    >
      {screenId && (
        <Button isSmall tone="tonal" label={t(`help.${topicId}.action`)} onPress={() => onOpenSettings(screenId)} />
      )}
    </ExpandableRow>
  );
}

import { useTranslation } from 'react-i18next';

import { useCommands, useConfig } from '../stores/storeHooks';
import { getButtonName } from '../utils/text/bindingTexts';
import { listButtonNames } from '../utils/text/keyNames';
import { KeyNamePage } from './KeyNamePage';

export function RenameButtonPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId } = route.params;
  const config = useConfig();
  const { renameLearnedKey } = useCommands();

  return (
    <KeyNamePage
      title={t('learnedKeys.rename')}
      initialName={getButtonName(t, config.buttons[buttonId])}
      usedNames={listButtonNames(t, config, buttonId)}
      saveLabel={t('learnedKeys.save')}
      onSave={(label) => renameLearnedKey(buttonId, label)}
      onBack={navigation.goBack}
    />
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CHORD_ICON } from '../../utils/configuration/chords';
import { getBindingLabel, listProblemMessages } from '../../utils/text/bindingTexts';
import { Text } from '../base/Text';
import { Card } from './Card';

export const ChordCard = memo(function ChordCard({ chord, name, isUsable, status, missingPackages, onOpen }) {
  const { t } = useTranslation();
  const problemMessages = listProblemMessages(t, [chord.binding], status, missingPackages);

  return (
    <Card
      icon={CHORD_ICON}
      name={name}
      isActive={isUsable}
      problemMessages={problemMessages}
      statusLines={isUsable ? [] : [{ icon: 'cancel', text: t('chords.unusable') }]}
      onPress={() => onOpen(chord.buttonIds)}
    >
      <Text variant="supportingStrong" color={problemMessages.length > 0 ? 'error' : 'primary'} numberOfLines={2}>
        {getBindingLabel(t, chord.binding)}
      </Text>
    </Card>
  );
});

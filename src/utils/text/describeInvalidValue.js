import { BUTTON_IDS, GESTURES } from '../configuration/buttons';
import { conditionSchema, labelSchema } from '../configuration/configSchema';
import { isLearnedKey } from '../configuration/learnedKeys';
import { getButtonName } from './bindingTexts';
import { describeTarget } from './describeChange';

const NAMED_BUTTON_FIELDS = ['debounceMs', 'isBroken', 'label', 'key', 'overrides'];

const readLabel = (source) => labelSchema.safeParse(source?.label).data ?? '';

function describeButtonValue(t, unvalidatedButton, [buttonId, field, overrideIndex, overrideField]) {
  if (!BUTTON_IDS.includes(buttonId) && !isLearnedKey(buttonId)) return t('backup.unknownButton');
  const button = { buttonId, label: readLabel(unvalidatedButton) };
  const nameTarget = (target) =>
    describeTarget({ t, appNames: new Map() }, { [buttonId]: button }, { buttonId, ...target });

  if (GESTURES.includes(field)) return nameTarget({ gesture: field }).title;
  if (field === 'overrides' && GESTURES.includes(overrideField)) {
    // The reader reaches a gesture only after the override's condition has proved valid.
    const { condition } = unvalidatedButton.overrides[overrideIndex];
    const validCondition = { ...conditionSchema.parse(condition), label: readLabel(condition) };
    return t('changes.titleWithCondition', nameTarget({ gesture: overrideField, condition: validCondition }));
  }
  const buttonName = getButtonName(t, button);
  if (!NAMED_BUTTON_FIELDS.includes(field)) return buttonName;
  return t('changes.buttonField', { button: buttonName, field: t(`fields.${field}`) });
}

/** Names the value at `path` of `unvalidatedConfig` as the screens do, such as "Back · Long press". */
export function describeInvalidValue(t, unvalidatedConfig, [section, ...path]) {
  if (section === 'settings') return t(`fields.${path[0]}`);
  if (section === 'chords') return t('fields.chords');
  return describeButtonValue(t, unvalidatedConfig.buttons?.[path[0]], path);
}

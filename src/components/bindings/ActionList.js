import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ACTION_GROUPS,
  ACTION_TYPES,
  ACTIONS,
  getMissingPermission,
  isActionSupported,
} from '../../utils/configuration/actionCatalog';
import { getBindingLabel } from '../../utils/text/bindingTexts';
import { createSearchIndex, searchItems } from '../../utils/text/search';
import { EmptyState } from '../base/EmptyState';
import { ChoiceRow } from '../rows/ChoiceRow';
import { RowGroup } from '../rows/RowGroup';

const PARAMETERIZED_ACTION_TYPES = ['volume', 'launch_app', 'launch_shortcut'];

function getSearchText(t, actionType) {
  return `${t(`actions.${actionType}.name`)}\n${t(`actions.${actionType}.keywords`, '')}`;
}

function describeAction(t, actionType, status, currentBinding) {
  if (!isActionSupported(actionType, status)) {
    return { description: t(`actions.${actionType}.unsupported`), isDisabled: true };
  }
  const permissionId = getMissingPermission(actionType, status);
  if (permissionId) return { description: t(`permissions.${permissionId}.needed`), trailingIcon: 'lock-outline' };

  const description = t(`actions.${actionType}.hint`, '');
  if (!PARAMETERIZED_ACTION_TYPES.includes(actionType)) return { description };
  if (currentBinding?.actionType === actionType) return { description: getBindingLabel(t, currentBinding) };
  return { description, trailingIcon: 'chevron-right' };
}

/** The grouped actions that match `query`. */
export function ActionList({ query, currentBinding, status, onSelect, onClearQuery }) {
  const { t } = useTranslation();
  const searchIndex = useMemo(() => createSearchIndex(ACTION_TYPES, (actionType) => getSearchText(t, actionType)), [t]);
  const actionTypes = searchItems(searchIndex, query);

  if (actionTypes.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('actionPicker.noMatchTitle')}
        message={t('actionPicker.noMatchMessage')}
        actionLabel={t('common.clearSearch')}
        onAction={onClearQuery}
      />
    );
  }

  return ACTION_GROUPS.map((group) => {
    const groupActionTypes = actionTypes.filter((actionType) => ACTIONS[actionType].group === group);
    if (groupActionTypes.length === 0) return null;
    return (
      <RowGroup key={group} title={t(`actionGroups.${group}`)} role="radiogroup">
        {groupActionTypes.map((actionType) => (
          <ChoiceRow
            key={actionType}
            icon={ACTIONS[actionType].icon}
            title={t(`actions.${actionType}.name`)}
            isSelected={currentBinding?.actionType === actionType}
            {...describeAction(t, actionType, status, currentBinding)}
            onPress={() => onSelect(actionType)}
          />
        ))}
      </RowGroup>
    );
  });
}

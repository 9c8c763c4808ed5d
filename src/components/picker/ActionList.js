import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTION_GROUPS, ACTIONS, isActionAllowed } from '../../utils/configuration/actionCatalog';
import { createActionSearch } from '../../utils/text/actionSearch';
import { EmptyState } from '../base/EmptyState';
import { RowGroup } from '../rows/RowGroup';

function getNoMatchMessage(t, conditionType, hasDisallowedMatch) {
  if (conditionType === 'screen_off') return t('actionPicker.screenOffNote');
  return t(hasDisallowedMatch ? 'actionPicker.onlyDuringCalls' : 'actionPicker.noMatchMessage');
}

/** The grouped actions that match `query` and are allowed under `conditionType`. */
export function ActionList({ query, conditionType, renderAction, onClearQuery }) {
  const { t } = useTranslation();
  const searchActions = useMemo(() => createActionSearch(t), [t]);
  const matches = searchActions(query);
  const actionTypes = matches.filter((actionType) => isActionAllowed(actionType, conditionType));

  if (actionTypes.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('actionPicker.noMatchTitle')}
        message={getNoMatchMessage(t, conditionType, matches.length > 0)}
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
        {groupActionTypes.map(renderAction)}
      </RowGroup>
    );
  });
}

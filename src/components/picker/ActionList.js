import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTION_GROUPS, ACTIONS, isActionAllowed } from '../../utils/configuration/actionCatalog';
import { createActionSearch } from '../../utils/text/actionSearch';
import { EmptyState } from '../base/EmptyState';
import { Note } from '../base/Note';
import { RowGroup } from '../rows/RowGroup';

/** The grouped actions that match `query` and are allowed under `conditionType`, with the reason for any others. */
export function ActionList({ query, conditionType, renderAction, onClearQuery }) {
  const { t } = useTranslation();
  const searchActions = useMemo(() => createActionSearch(t), [t]);
  const matches = searchActions(query);
  const actionTypes = matches.filter((actionType) => isActionAllowed(actionType, conditionType));
  const hasHiddenMatch = actionTypes.length < matches.length;
  const hiddenReason = t(
    conditionType === 'screen_off' ? 'actionPicker.screenOffNote' : 'actionPicker.onlyDuringCalls',
  );

  if (actionTypes.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('actionPicker.noMatchTitle')}
        message={hasHiddenMatch ? hiddenReason : t('actionPicker.noMatchMessage')}
        actionLabel={t('common.clearSearch')}
        onAction={onClearQuery}
      />
    );
  }

  function renderGroup(group) {
    const groupActionTypes = actionTypes.filter((actionType) => ACTIONS[actionType].group === group);
    if (groupActionTypes.length === 0) return null;
    return (
      <RowGroup key={group} title={t(`actionGroups.${group}`)} role="radiogroup">
        {groupActionTypes.map(renderAction)}
      </RowGroup>
    );
  }

  return (
    <>
      {ACTION_GROUPS.map(renderGroup)}
      {hasHiddenMatch && query !== '' && <Note>{hiddenReason}</Note>}
    </>
  );
}

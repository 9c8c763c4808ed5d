import { ACTION_TYPES } from '../configuration/actionCatalog';
import { createSearchIndex, searchItems } from './search';

/** Returns a function from a query to the action types whose name and keywords match it, in the language of `t`. */
export function createActionSearch(t) {
  const getText = (actionType) =>
    [t(`actions.${actionType}.name`), ...t(`actions.${actionType}.keywords`).split(' ')].join('\n');
  const searchIndex = createSearchIndex(ACTION_TYPES, getText);
  return (query) => searchItems(searchIndex, query, t('actionPicker.stopWords'));
}

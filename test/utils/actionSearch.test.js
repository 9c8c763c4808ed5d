import { ACTION_TYPES } from '../../src/utils/configuration/actionCatalog';
import { createActionSearch } from '../../src/utils/text/actionSearch';
import { i18n } from '../../src/utils/text/i18n';

const searchActions = createActionSearch(i18n.t);

test.each([
  ['turn off screen', 'screen_off'],
  ['turn off the screen', 'screen_off'],
  ['lock screen', 'screen_off'],
  ['silent mode', 'ringer_toggle'],
  ['go back', 'back'],
  ['open app', 'launch_app'],
  ['skip track', 'next_track'],
  ['play/pause', 'play_pause'],
  ['take a screen shot', 'screenshot'],
  ['fast forward', 'fast_forward'],
  ['autorotate', 'auto_rotate_toggle'],
  ['app drawer', 'all_apps'],
  ['turn page', 'next_page'],
  ['tasker', 'send_broadcast'],
  ['open website', 'open_link'],
])('"%s" finds %s', (query, actionType) => {
  expect(searchActions(query)).toContain(actionType);
});

test('a specific query finds no other action', () => {
  expect(searchActions('silent mode')).toEqual(['ringer_toggle']);
});

test('every action has keywords', () => {
  expect(ACTION_TYPES.filter((actionType) => !i18n.exists(`actions.${actionType}.keywords`))).toEqual([]);
});

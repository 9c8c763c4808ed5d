export const MAPS = { packageName: 'com.example.maps', label: 'Maps', iconUri: 'file:///icons/maps.png' };
export const MUSIC = { packageName: 'com.example.music', label: 'Music', iconUri: null };
export const CAFE = { packageName: 'com.example.cafe', label: 'Café Finder', iconUri: null };
export const APPS = [MUSIC, MAPS, CAFE];

export const ROUTE_PROVIDER = {
  providerId: 'com.example.maps/.CreateRouteShortcut',
  packageName: MAPS.packageName,
  label: 'Directions',
  appLabel: MAPS.label,
  iconUri: null,
};

export const ROUTE_SHORTCUT = {
  packageName: MAPS.packageName,
  shortcutId: ROUTE_PROVIDER.providerId,
  label: 'Way home',
  intentUri: 'intent://route/1#Intent;scheme=maps;package=com.example.maps;end',
};

/** Labels that i18next, String.replace or an HTML escaper would interpret. */
export const SYNTAX_LABELS = [
  '{{x}}',
  '{{app}} {{button}} {{action}} {{actions}} {{packageName}} {{after}}',
  '{{- x}}',
  '$t(common.ok)',
  "$& $1 $$ $` $'",
  '<b>Tom & "Jerry"</b>',
];

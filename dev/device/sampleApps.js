const APP_LABELS = {
  maps: 'Maps',
  music: 'Music',
  mail: 'Mail',
  camera: 'Camera',
  game: 'Puzzle Quest',
  reader: 'Reader',
  browser: 'Browser',
  calculator: 'Calculator',
  calendar: 'Calendar',
  clock: 'Clock',
  contacts: 'Contacts',
  files: 'Files',
  fitness: 'Fitness',
  messages: 'Messages',
  notes: 'Notes',
  phone: 'Phone',
  photos: 'Photos',
  podcasts: 'Podcasts',
  recorder: 'Voice Recorder',
  wallet: 'Wallet',
  cafe: 'Café Finder',
  weather: 'Météo',
  editor: 'Éditeur',
  transit: 'Regional Public Transport Timetables, Tickets and Live Departure Boards',
  markup: '<b>Tags</b> & {{Braces}}',
};

// Successive multiples of the golden angle give hues that are far apart.
const HUE_STEP_DEGREES = 137.5;

function drawIconUri(label, index) {
  const hue = (150 + index * HUE_STEP_DEGREES) % 360;
  const [initial] = label.match(/\p{L}/u);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="48" height="48">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="hsl(${hue} 70% 52%)"/><stop offset="1" stop-color="hsl(${hue + 25} 70% 36%)"/>
    </linearGradient>
    <circle cx="24" cy="24" r="24" fill="url(#fill)"/>
    <text x="24" y="32" text-anchor="middle" font-family="sans-serif" font-size="22" font-weight="700" fill="white">
      &#${initial.toUpperCase().codePointAt(0)};
    </text>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const SAMPLE_APPS = Object.entries(APP_LABELS).map(([name, label], index) => ({
  packageName: `com.example.${name}`,
  label,
  iconUri: drawIconUri(label, index),
}));

function createProvider(appName, label, outcome) {
  const { packageName, label: appLabel, iconUri } = SAMPLE_APPS.find((app) => app.label === APP_LABELS[appName]);
  return { providerId: `${packageName}/.CreateShortcut`, packageName, label, appLabel, iconUri, ...outcome };
}

/** A provider creates a shortcut named `shortcutLabel`, or fails with `failureReason`. */
export const SAMPLE_SHORTCUT_PROVIDERS = [
  createProvider('maps', 'Directions', { shortcutLabel: 'Route home' }),
  createProvider('music', 'Playlist', { shortcutLabel: 'Morning mix' }),
  createProvider('phone', 'Direct dial', { shortcutLabel: 'Call voicemail' }),
  createProvider('browser', 'Bookmark', { failureReason: 'canceled' }),
  createProvider('files', 'Folder', { failureReason: 'empty' }),
];

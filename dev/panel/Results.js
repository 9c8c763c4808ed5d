import { MAX_VOLUMES } from '../device/actionEffects';
import { Icon, Section } from './controls';

const VISIBLE_LOG_ENTRY_COUNT = 6;

const formatOnOff = (isOn) => (isOn ? 'on' : 'off');

function formatCall({ callRinging, callActive, isRingtoneSilenced }) {
  if (callRinging) return isRingtoneSilenced ? 'silenced' : 'ringing';
  return callActive ? 'active' : 'none';
}

/** A result is highlighted while its value differs from its `usualValue`, if it has one. */
function listResults(state) {
  return [
    { label: 'Torch', icon: 'flashlight', value: formatOnOff(state.torchOn), usualValue: 'off' },
    { label: 'Screen', icon: 'cellphone', value: formatOnOff(state.isScreenOn), usualValue: 'on' },
    { label: 'Media session', icon: 'sleep', value: formatOnOff(state.isSessionOn), usualValue: 'off' },
    { label: 'Media volume', icon: 'volume-high', value: `${state.mediaVolume} / ${MAX_VOLUMES.mediaVolume}` },
    { label: 'Media sound', icon: 'volume-off', value: state.isMediaMuted ? 'muted' : 'on', usualValue: 'on' },
    { label: 'Playback', icon: 'play-pause', value: state.isPlaying ? 'playing' : 'paused' },
    { label: 'Track', icon: 'music-note', value: state.trackNumber },
    { label: 'Track position', icon: 'fast-forward', value: `${state.trackPositionSeconds} s` },
    { label: 'Call', icon: 'phone', value: formatCall(state), usualValue: 'none' },
    { label: 'Call volume', icon: 'phone-in-talk', value: `${state.callVolume} / ${MAX_VOLUMES.callVolume}` },
    { label: 'Microphone', icon: 'microphone', value: state.isMicrophoneMuted ? 'muted' : 'on', usualValue: 'on' },
    { label: 'Ringer', icon: 'bell-outline', value: state.ringerMode, usualValue: 'normal' },
    { label: 'Do Not Disturb', icon: 'minus-circle-outline', value: formatOnOff(state.isDndOn), usualValue: 'off' },
    { label: 'Vibrations', icon: 'vibrate', value: state.vibrationCount },
    { label: 'Orientation', icon: 'screen-rotation', value: state.orientation, usualValue: 'portrait' },
    { label: 'Auto-rotate', icon: 'autorenew', value: formatOnOff(state.isAutoRotateOn), usualValue: 'off' },
    { label: 'Screenshots', icon: 'cellphone-screenshot', value: state.screenshotCount },
    { label: 'Scroll position', icon: 'gesture-swipe-vertical', value: state.scrollPosition },
    { label: 'Page', icon: 'book-open-page-variant-outline', value: state.pageNumber },
    { label: 'Link', icon: 'link-variant', value: state.openedLink ?? 'none', usualValue: 'none' },
    { label: 'Broadcast', icon: 'broadcast', value: state.sentBroadcast ?? 'none', usualValue: 'none' },
  ];
}

function Result({ label, icon, value, usualValue = value }) {
  return (
    <div className={value === usualValue ? 'result' : 'result highlighted'} title={value}>
      <Icon name={icon} />
      <small>{label}</small>
      <output aria-label={label}>{value}</output>
    </div>
  );
}

export function Results({ state }) {
  return (
    <>
      <Section title="Results">
        <div className="results">
          {listResults(state).map((result) => (
            <Result key={result.label} {...result} />
          ))}
        </div>
      </Section>
      <Section title="Log">
        <pre role="log">{state.log.slice(-VISIBLE_LOG_ENTRY_COUNT).join('\n') || 'No presses yet'}</pre>
      </Section>
    </>
  );
}

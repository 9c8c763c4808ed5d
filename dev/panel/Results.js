import { MAX_VOLUMES } from '../device/actionEffects';
import { Icon, Section } from './controls';

const VISIBLE_LOG_ENTRY_COUNT = 6;

function formatOnOff(isOn) {
  return isOn ? 'on' : 'off';
}

function Result({ label, icon, value, isHighlighted }) {
  return (
    <div className={isHighlighted ? 'result highlighted' : 'result'}>
      <Icon name={icon} />
      <small>{label}</small>
      <output aria-label={label}>{value}</output>
    </div>
  );
}

export function Results({ state }) {
  const { torchOn, ringerMode, isMicrophoneMuted, isDndOn, orientation, isScreenOn } = state;
  return (
    <>
      <Section title="Results">
        <div className="results">
          <Result label="Torch" icon="flashlight" value={formatOnOff(torchOn)} isHighlighted={torchOn} />
          <Result label="Screen" icon="cellphone" value={formatOnOff(isScreenOn)} isHighlighted={!isScreenOn} />
          <Result label="Media volume" icon="volume-high" value={`${state.mediaVolume} / ${MAX_VOLUMES.mediaVolume}`} />
          <Result label="Call volume" icon="phone-in-talk" value={`${state.callVolume} / ${MAX_VOLUMES.callVolume}`} />
          <Result label="Track" icon="music-note" value={state.trackNumber} />
          <Result label="Playback" icon="play-pause" value={state.isPlaying ? 'playing' : 'paused'} />
          <Result label="Ringer" icon="bell-outline" value={ringerMode} isHighlighted={ringerMode !== 'normal'} />
          <Result
            label="Do Not Disturb"
            icon="minus-circle-outline"
            value={formatOnOff(isDndOn)}
            isHighlighted={isDndOn}
          />
          <Result
            label="Microphone"
            icon="microphone"
            value={isMicrophoneMuted ? 'muted' : 'on'}
            isHighlighted={isMicrophoneMuted}
          />
          <Result
            label="Orientation"
            icon="screen-rotation"
            value={orientation}
            isHighlighted={orientation !== 'portrait'}
          />
          <Result label="Vibrations" icon="vibrate" value={state.vibrationCount} />
          <Result label="Screenshots" icon="cellphone-screenshot" value={state.screenshotCount} />
        </div>
      </Section>
      <Section title="Log">
        <pre role="log">{state.log.slice(-VISIBLE_LOG_ENTRY_COUNT).join('\n') || 'No presses yet'}</pre>
      </Section>
    </>
  );
}

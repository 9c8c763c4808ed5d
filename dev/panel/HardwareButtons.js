import { useState } from 'react';
import { Icon, Section } from './controls';

const BUTTONS = [
  { keyNames: ['volume_up'], label: 'Volume Up', icon: 'volume-plus' },
  { keyNames: ['volume_down'], label: 'Volume Down', icon: 'volume-minus' },
  { keyNames: ['volume_up', 'volume_down'], label: 'Both volumes', icon: 'plus-minus-variant' },
  { keyNames: ['headset'], label: 'Headset', icon: 'headset' },
  { keyNames: ['back'], label: 'Back', icon: 'arrow-left' },
  { keyNames: ['home'], label: 'Home', icon: 'circle-outline' },
  { keyNames: ['recents'], label: 'Recents', icon: 'square-rounded-outline' },
  { keyNames: ['digit_key'], label: 'Digit 1', icon: 'dialpad' },
  { keyNames: ['side_key'], label: 'Side key', icon: 'gesture-tap-button' },
  { keyNames: ['extra_key'], label: 'Key code 0', icon: 'help-box-outline' },
  { keyNames: ['shutter'], label: 'Shutter', icon: 'camera-wireless-outline' },
];
const ACTIVATION_KEYS = [' ', 'Enter'];

function HardwareButton({ label, icon, isDisabled, onKeyEvent }) {
  const [isDown, setIsDown] = useState(false);
  const [isPointerPress, setIsPointerPress] = useState(false);

  function changeKeyState(shouldBeDown) {
    if (isDisabled || shouldBeDown === isDown) return;
    onKeyEvent(shouldBeDown ? 'key_down' : 'key_up');
    setIsDown(shouldBeDown);
  }

  function startPointerPress(event) {
    if (event.button !== 0) return;
    // Only a captured pointer releases the button.
    if (!event.shiftKey) event.currentTarget.setPointerCapture(event.pointerId);
    setIsPointerPress(true);
    changeKeyState(true);
  }

  function startKeyboardPress() {
    setIsPointerPress(false);
    changeKeyState(true);
  }

  return (
    <button
      className={isDown ? 'down' : undefined}
      disabled={isDisabled}
      onPointerDown={startPointerPress}
      onLostPointerCapture={() => changeKeyState(false)}
      onKeyDown={(event) => ACTIVATION_KEYS.includes(event.key) && startKeyboardPress()}
      onKeyUp={(event) => ACTIVATION_KEYS.includes(event.key) && changeKeyState(false)}
      // The key-up of a keyboard press goes to whichever element has the focus by then.
      onBlur={() => !isPointerPress && changeKeyState(false)}
    >
      <Icon name={icon} />
      {label}
    </button>
  );
}

export function HardwareButtons({ device, state }) {
  return (
    <Section title="Buttons">
      <div className="hardware-buttons">
        {BUTTONS.map(({ keyNames, label, icon }) => (
          <HardwareButton
            key={label}
            label={label}
            icon={icon}
            isDisabled={keyNames.includes('headset') && !state.isHeadsetConnected}
            onKeyEvent={(keyEvent) => keyNames.forEach((keyName) => device.sendKey(keyEvent, keyName))}
          />
        ))}
      </div>
      <p>Tap up to three times, or hold. Shift-click keeps a button down until its next click.</p>
    </Section>
  );
}

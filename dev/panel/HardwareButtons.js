import { useState } from 'react';
import { Icon, Section } from './controls';

const BUTTONS = [
  { buttonId: 'volume_up', label: 'Volume Up', icon: 'volume-plus' },
  { buttonId: 'volume_down', label: 'Volume Down', icon: 'volume-minus' },
  { buttonId: 'headset', label: 'Headset', icon: 'headset' },
  { buttonId: 'back', label: 'Back', icon: 'arrow-left' },
  { buttonId: 'home', label: 'Home', icon: 'circle-outline' },
  { buttonId: 'recents', label: 'Recents', icon: 'square-rounded-outline' },
];
const ACTIVATION_KEYS = [' ', 'Enter'];

function HardwareButton({ label, icon, isDisabled, onKeyEvent }) {
  const [isDown, setIsDown] = useState(false);

  function changeKeyState(shouldBeDown) {
    if (isDisabled || shouldBeDown === isDown) return;
    onKeyEvent(shouldBeDown ? 'key_down' : 'key_up');
    setIsDown(shouldBeDown);
  }

  function startPointerPress(event) {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    changeKeyState(true);
  }

  return (
    <button
      className={isDown ? 'down' : undefined}
      disabled={isDisabled}
      onPointerDown={startPointerPress}
      onLostPointerCapture={() => changeKeyState(false)}
      onKeyDown={(event) => ACTIVATION_KEYS.includes(event.key) && changeKeyState(true)}
      onKeyUp={(event) => ACTIVATION_KEYS.includes(event.key) && changeKeyState(false)}
      onBlur={() => changeKeyState(false)}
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
        {BUTTONS.map(({ buttonId, label, icon }) => (
          <HardwareButton
            key={buttonId}
            label={label}
            icon={icon}
            isDisabled={buttonId === 'headset' && !state.isHeadsetConnected}
            onKeyEvent={(keyEvent) => device.sendKey(keyEvent, buttonId)}
          />
        ))}
      </div>
      <p>Tap, double tap or hold, with the pointer or the Space key.</p>
    </Section>
  );
}

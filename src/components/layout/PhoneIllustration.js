import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { isLearnedKey } from '../../utils/configuration/learnedKeys';

const VIEW_BOX = { width: 130, height: 180 };
const LEFT_MARGIN = 30;
const VOLUME_KEY_TOPS = { volume_up: 28, volume_down: 60 };
const POWER_KEY_TOP = 102;
const SIDE_KEY_TOP = 44;
const MIRROR_TRANSFORM = 'translate(102 0) scale(-1 1)';

function EdgeKey({ top, color, hasWaves }) {
  return (
    <G transform={`translate(0 ${top})`}>
      <Rect x={99} width={7} height={27} rx={3} fill={color} />
      {hasWaves && (
        <G stroke={color} strokeWidth={2.2}>
          <Path d="M112 7q4.5 6.5 0 13" opacity={0.85} />
          <Path d="M119 2q8 11.5 0 23" opacity={0.5} />
        </G>
      )}
    </G>
  );
}

function Headset({ color, buttonColor }) {
  return (
    <G stroke={color} strokeWidth={2.2}>
      <Path d="M-24 34v10q0 12 9 18q9-6 9-18V34M-15 62v76q0 14 16 14" />
      <Circle cx={-24} cy={29} r={4} fill={color} />
      <Circle cx={-6} cy={29} r={4} fill={color} />
      <Rect x={-20} y={80} width={10} height={28} rx={5} fill={color} />
      <Circle cx={-15} cy={94} r={3} fill={buttonColor} stroke="none" />
    </G>
  );
}

function ActiveScreen() {
  const { colors } = useTheme();
  return (
    <G fill={colors.heroScreenContent}>
      <Rect x={9} y={9} width={84} height={138} rx={12} fill={colors.heroScreen} />
      <Circle cx={51} cy={18} r={2.8} fill={colors.heroInset} />
      <Rect x={19} y={36} width={64} height={17} rx={7} />
      <Rect x={19} y={60} width={64} height={17} rx={7} />
      <Rect x={19} y={84} width={41} height={17} rx={7} />
    </G>
  );
}

function MusicNote({ color }) {
  return (
    <G stroke={color} strokeWidth={3}>
      <Path d="M43 96V66l24-6v30M43 75l24-6" />
      <Circle cx={37.5} cy={96} r={5.5} fill={color} />
      <Circle cx={61.5} cy={90} r={5.5} fill={color} />
    </G>
  );
}

/**
 * Draws a phone with the buttons in `buttonIds` highlighted. The headset, the power button ("power") and the side key,
 * which stands for any learned key, appear only when they are among them.
 */
export function PhoneIllustration({ buttonIds, height, isScreenOff }) {
  const { colors } = useTheme();
  const getColor = (buttonId) => (buttonIds.includes(buttonId) ? colors.highlight : colors.heroOutline);
  const hasHeadset = buttonIds.includes('headset');
  const hasSideKey = buttonIds.some(isLearnedKey);
  const left = hasHeadset || hasSideKey ? -LEFT_MARGIN : 0;
  const viewBoxWidth = VIEW_BOX.width - left;

  return (
    <View aria-hidden>
      <Svg
        width={(height * viewBoxWidth) / VIEW_BOX.height}
        height={height}
        viewBox={`${left} 0 ${viewBoxWidth} ${VIEW_BOX.height}`}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {hasHeadset && <Headset color={colors.highlight} buttonColor={colors.hero} />}
          {Object.entries(VOLUME_KEY_TOPS).map(([buttonId, top]) => (
            <EdgeKey key={buttonId} top={top} color={getColor(buttonId)} hasWaves={buttonIds.includes(buttonId)} />
          ))}
          {buttonIds.includes('power') && <EdgeKey top={POWER_KEY_TOP} color={colors.highlight} hasWaves />}
          {hasSideKey && (
            <G transform={MIRROR_TRANSFORM}>
              <EdgeKey top={SIDE_KEY_TOP} color={colors.highlight} hasWaves={!hasHeadset} />
            </G>
          )}
          <Rect
            x={2}
            y={2}
            width={98}
            height={176}
            rx={18}
            fill={colors.heroInset}
            stroke={colors.heroOutline}
            strokeWidth={2.5}
          />
          {isScreenOff ? <MusicNote color={colors.onHeroVariant} /> : <ActiveScreen />}
          <G strokeWidth={2.4}>
            <Path d="M30 156.5v11l-9.5-5.5z" stroke={getColor('back')} />
            <Circle cx={51} cy={162} r={5.4} stroke={getColor('home')} />
            <Rect x={71} y={157} width={10} height={10} rx={2} stroke={getColor('recents')} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

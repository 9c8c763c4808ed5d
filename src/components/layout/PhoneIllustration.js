import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const VIEW_BOX = { width: 130, height: 180 };
const HEADSET_WIDTH = 30;
const VOLUME_KEY_TOPS = { volume_up: 28, volume_down: 60 };

function VolumeKey({ top, color, isHighlighted }) {
  return (
    <G transform={`translate(0 ${top})`}>
      <Rect x={99} width={7} height={27} rx={3} fill={color} />
      {isHighlighted && (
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

/** Draws a phone with the buttons in `buttonIds` highlighted. The headset appears only when it is one of them. */
export function PhoneIllustration({ buttonIds, height }) {
  const { colors } = useTheme();
  const getColor = (buttonId) => (buttonIds.includes(buttonId) ? colors.highlight : colors.heroOutline);
  const hasHeadset = buttonIds.includes('headset');
  const left = hasHeadset ? -HEADSET_WIDTH : 0;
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
            <VolumeKey
              key={buttonId}
              top={top}
              color={getColor(buttonId)}
              isHighlighted={buttonIds.includes(buttonId)}
            />
          ))}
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
          <Rect x={9} y={9} width={84} height={138} rx={12} fill={colors.heroScreen} />
          <Circle cx={51} cy={18} r={2.8} fill={colors.heroInset} />
          <G fill={colors.heroScreenContent}>
            <Rect x={19} y={36} width={64} height={17} rx={7} />
            <Rect x={19} y={60} width={64} height={17} rx={7} />
            <Rect x={19} y={84} width={41} height={17} rx={7} />
          </G>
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

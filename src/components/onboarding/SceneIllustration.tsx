import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { blendColors, createColors } from '@/src/theme';
import { useSettings } from '@/src/storage/settingsStore';

/** Hills at sunrise in the colours of the target language, standing in for a video. */
export function SceneIllustration() {
  const targetLang = useSettings((settings) => settings.targetLang);
  const { accent, accentSurface, onAccent, playerBackground } = createColors('light', targetLang);

  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 280"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={360} height={280} fill={blendColors(accent, accentSurface, 0.16)} />
        <Circle cx={252} cy={112} r={62} fill={onAccent} opacity={0.3} />
        <Circle cx={252} cy={112} r={38} fill={onAccent} opacity={0.9} />
        <Path
          d="M0 150C50 104 104 108 160 142S290 170 360 128V280H0Z"
          fill={blendColors(accent, accentSurface, 0.55)}
        />
        <Path d="M0 204C70 204 120 168 200 170S310 204 360 192V280H0Z" fill={accent} />
        <Path
          d="M0 214C60 196 130 222 190 234S310 238 360 222V280H0Z"
          fill={blendColors(accent, playerBackground, 0.45)}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
});

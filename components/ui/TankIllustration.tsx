import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { selectTankScene, type TankScene } from './tankScenes';

interface IllustrationProps {
  isEmpty?: boolean;
  /** Size and corner radius. The scene is cropped to fill any aspect ratio. */
  className?: string;
}

export function SceneIllustration({
  scene,
  isEmpty = false,
  className = 'size-[72px] rounded-xl',
}: IllustrationProps & { scene: TankScene }) {
  const gradientId = useId();
  const layers = isEmpty ? scene.scenery : [...scene.scenery, ...scene.fish];
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={scene.waterColors[0]} />
            <Stop offset={1} stopColor={scene.waterColors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        {layers.map(({ path, color, opacity }, index) => (
          <Path key={index} d={path} fill={color} fillOpacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}

/** The picture of a tank or group that has no photo. The same `id` always gives the same scene. */
export const TankIllustration = memo(function TankIllustration({
  id,
  ...props
}: IllustrationProps & { id: string }) {
  return <SceneIllustration scene={selectTankScene(id)} {...props} />;
});

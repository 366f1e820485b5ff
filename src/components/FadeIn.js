import * as Animatable from 'react-native-animatable';
import { useReducedMotion } from 'react-native-reanimated';

const ENTRANCE_ANIMATION = { from: { opacity: 0, translateY: 8 }, to: { opacity: 1, translateY: 0 } };

export function FadeIn({ style, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animatable.View
      animation={isMotionReduced ? undefined : ENTRANCE_ANIMATION}
      duration={220}
      useNativeDriver
      style={style}
    >
      {children}
    </Animatable.View>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '../constants/colors.js';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** `name` is a key of `gradients`. */
export function Gradient({ name = 'header', ...viewProps }) {
  return <LinearGradient colors={gradients[name]} start={START} end={END} {...viewProps} />;
}

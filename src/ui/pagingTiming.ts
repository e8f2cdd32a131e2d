import { Easing } from 'react-native-reanimated';
import { motion } from './tokens';

export const PAGING_TIMING = {
  duration: motion.pagingMs,
  easing: Easing.bezier(...motion.pagingCurve),
};

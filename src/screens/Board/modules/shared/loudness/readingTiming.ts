import { Easing } from 'react-native-reanimated';
import { loudnessAnalysis } from '@/metering/delivery/loudnessAnalysis';

/** Glides from one loudness reading to the next. */
export const READING_TIMING = { duration: loudnessAnalysis.intervalMs, easing: Easing.linear };

import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import type { Marks } from './useMarks';

interface LivePathProps extends Omit<PathProps, 'd'> {
    marks: Marks;
    name: string;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A path whose data is the mark `name`, which is also its test id. */
export default function LivePath({ marks, name, ...pathProps }: LivePathProps): ReactElement {
    const data = marks.get(name);
    const animatedProps = useAnimatedProps(() => ({ d: String(data.get()) || 'M0 0' }));
    return <AnimatedPath testID={name} {...pathProps} animatedProps={animatedProps} />;
}

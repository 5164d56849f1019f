import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import type { Marks } from './useMarks';

interface LivePathProps extends Omit<PathProps, 'd'> {
    marks: Marks;
    name: string;
}

/** A shape outside every view box. On iOS an empty path with a gradient stroke floods its whole Svg. */
const INVISIBLE_PATH = 'M-9999 0h1v1';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A path whose data is the mark `name`, which is also its test id. */
export default function LivePath({ marks, name, ...pathProps }: LivePathProps): ReactElement {
    const data = marks.get(name);
    const animatedProps = useAnimatedProps(() => ({ d: String(data.get()) || INVISIBLE_PATH }));
    return <AnimatedPath testID={name} {...pathProps} animatedProps={animatedProps} />;
}

declare module '*.svg' {
    const Icon: import('react').ComponentType<import('react-native-svg').SvgProps>;
    export default Icon;
}

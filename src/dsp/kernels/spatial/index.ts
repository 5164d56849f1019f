export * from './correlation';
export * from './soundField';

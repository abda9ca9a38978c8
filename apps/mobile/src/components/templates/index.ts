export * from './ListSheet';
export * from './QueryList';
export * from './QueryScroll';
export * from './ScreenFrame';
export * from './ScrollBody';
export * from './StackScreen';
export * from './TabScreen';
export * from './WelcomeScreen';

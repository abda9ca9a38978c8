// What only the website and the server need. It stays out of the phone's bundle.

export * from '../refusals/roster';
export * from '../refusals/rosterImport';
export * from './accounts';
export * from './compareNames';
export * from './cycles';
export * from './members';
export * from './patterns';
export * from './publications';
export * from './publishRules';
export * from './reports';
export * from './roster';
export * from './setUp';
export * from './shiftRules';
export * from './shifts';
export * from './templates';
export * from './tracker';
export * from './wallHours';

export { AccountLayout } from './AccountLayout';
export { OpeningView } from './OpeningView';
export { Page } from './Page';
export { QueryView } from './QueryView';
export { SignedInLayout } from './SignedInLayout';

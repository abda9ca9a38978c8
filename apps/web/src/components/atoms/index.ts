export { BrandMark } from './BrandMark';
export { IconAvatar } from './IconAvatar';
export { IconButton } from './IconButton';
export { Initials } from './Initials';
export { LinkButton } from './LinkButton';
export { Pill } from './Pill';

export { Form } from './Form';
export { FormDialog } from './FormDialog';
export { InviteAllDialog } from './InviteAllDialog';
export { MemberPicker } from './MemberPicker';
export { type Column, PagedTable } from './PagedTable';
export { QualificationPicker } from './QualificationPicker';
export { SetUpBanner } from './SetUpBanner';
export { Sidebar } from './Sidebar';

export { Form } from './Form';
export { FormDialog } from './FormDialog';
export { MemberPicker } from './MemberPicker';
export { type Column, PagedTable } from './PagedTable';
export { QualificationPicker } from './QualificationPicker';
export { Sidebar } from './Sidebar';

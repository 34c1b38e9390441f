export { FieldFrame } from './FieldFrame';
export { FormField } from './TextField';
export { FormPage } from './FormPage';
export { type CheckedForm, useCheckedForm } from './useCheckedForm';

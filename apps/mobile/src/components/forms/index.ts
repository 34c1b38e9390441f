export { DayField } from './DayField';
export { FieldFrame } from './FieldFrame';
export { FormField, TextField } from './TextField';
export { FormPage } from './FormPage';
export { type CheckedForm, useCheckedForm } from './useCheckedForm';

export { Field, SelectField } from './Field';
export { FormSheet } from './FormSheet';
export { TextField } from './TextField';
export { FieldError, submitForm, useForm, type Form } from './useForm';
export { useLeaveGuard } from './useLeaveGuard';

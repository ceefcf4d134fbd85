export { TextField, type TextFieldRef } from './text-field';

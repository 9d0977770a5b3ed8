import { useController } from 'react-hook-form';

/** Binds a control with `value` and `onChange` to a form field. `onChange` replaces the default. */
export function ChoiceField({ name, component: Control, onChange, ...controlProps }) {
  const { field } = useController({ name });
  return <Control value={field.value} onChange={onChange ?? field.onChange} {...controlProps} />;
}

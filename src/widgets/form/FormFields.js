import { typeOfField } from './fieldTypes.js';

/** Draws the fields of `useDeclaredForm`. Enter moves to the next input, and submits on the last. */
export const FormFields = ({ form }) =>
  form.fields.map((field, index) => {
    const {
      name,
      type: _type,
      component: _component,
      validate: _validate,
      question: _question,
      ...props
    } = field;
    const { Field, isTyped, props: typeProps } = typeOfField(field);
    const later = form.fields.slice(index + 1);
    const next = later.find(other => typeOfField(other).isTyped && !other.disabled);

    const keyboardProps = isTyped && {
      ref: input => form.register(name, input),
      enterKeyHint: next ? 'next' : 'done',
      onSubmit: () => (later.length === 0 ? form.submit() : form.focus(next?.name)),
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
    };

    return (
      <Field
        key={name}
        {...typeProps}
        {...keyboardProps}
        {...props}
        value={form.values[name]}
        error={form.errors[name]}
        onChange={(value, refusal) => form.change(name, value, refusal)}
      />
    );
  });

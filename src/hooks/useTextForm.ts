import { isEqual, omit } from 'es-toolkit';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

/** Holds a form's texts and errors. The keys of `initialTexts` must be in the order of the fields. */
export function useTextForm<Name extends string>(
  initialTexts: Record<Name, string>,
) {
  const [texts, setTexts] = useState(initialTexts);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const inputs = useRef<Record<string, TextInput | null>>({});

  function getFieldProps(name: Name) {
    return {
      ref: (input: TextInput | null) => {
        inputs.current[name] = input;
      },
      value: texts[name],
      error: errors[name] as string | undefined,
      onChangeText(text: string) {
        setTexts(previous => ({ ...previous, [name]: text }));
        setErrors(previous => omit(previous, [name]));
      },
    };
  }

  /** Also moves the focus to the first invalid field, which brings it into view. */
  function showErrors(nextErrors: Record<string, string>): void {
    setErrors(nextErrors);
    const firstName = Object.keys(texts).find(name => name in nextErrors);
    inputs.current[firstName!]?.focus();
  }

  return {
    texts,
    isEdited: !isEqual(texts, initialTexts),
    getFieldProps,
    showErrors,
  };
}

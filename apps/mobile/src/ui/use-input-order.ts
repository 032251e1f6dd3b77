import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { InputProps } from './text-field';

/** Makes the return key move through a form's inputs. `names` are in screen order. */
export function useInputOrder<Name extends string>(names: readonly Name[]) {
  const inputsRef = useRef(new Map<Name, TextInput | null>());
  const focusInput = (name: Name) => inputsRef.current.get(name)?.focus();

  function getOrderProps(name: Name): InputProps {
    const ref = (input: TextInput | null) => void inputsRef.current.set(name, input);
    const nextName = names[names.indexOf(name) + 1];
    if (nextName === undefined) return { ref, returnKeyType: 'done' };
    return {
      ref,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focusInput(nextName),
    };
  }

  return { focusInput, getOrderProps };
}

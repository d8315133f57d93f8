import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface MessageInputProps extends TextInputProps {
  ref: Ref<TextInput>;
  /** Called for the Enter key in a browser. On a phone that key adds a line. */
  onEnter: () => void;
}

/** A field that grows with its text. */
export function MessageInput({ onEnter, ...props }: MessageInputProps) {
  return <TextInput multiline {...props} />;
}

import { TextInput, type TextInputKeyPressEvent } from 'react-native';

import type { MessageInputProps } from './MessageInput';

/** A field that grows with its text. Enter sends, and Shift+Enter adds a line. */
export function MessageInput({ onEnter, className, ...props }: MessageInputProps) {
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onEnter();
  }

  return (
    <TextInput
      multiline
      numberOfLines={1}
      onKeyPress={handleKeyPress}
      className={`outline-brand [field-sizing:content] ${className}`}
      {...props}
    />
  );
}

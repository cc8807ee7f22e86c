import type { PropsWithChildren, ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Shrinks to the room above the keyboard. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Keeps the focused field, and the error below it, clear of the keyboard. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={48} {...props} />;
}

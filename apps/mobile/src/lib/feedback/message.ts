import Toast from "react-native-simple-toast";

/** A passing message with no button. */
export function showMessage(text: string): void {
  Toast.show(text, Toast.LONG);
}

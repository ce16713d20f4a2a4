import { Alert } from "react-native";

export interface Question {
  title: string;
  detail?: string;
  /** The label of the button that goes ahead. */
  yes: string;
  no?: string;
  destructive?: boolean;
}

/** Resolves to whether the user chose to go ahead. */
export function ask({
  title,
  detail,
  yes,
  no = "Cancel",
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      detail,
      [
        { text: no, style: "cancel", onPress: () => resolve(false) },
        { text: yes, style: destructive ? "destructive" : "default", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

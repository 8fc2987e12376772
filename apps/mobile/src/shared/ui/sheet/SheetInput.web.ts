// The sheet's own input throws on blur, and a browser clears the keyboard by itself.
export { TextInput as SheetInput } from "react-native";

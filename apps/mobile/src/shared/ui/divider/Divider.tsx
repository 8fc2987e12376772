import type { ReactElement } from "react";
import { View } from "react-native";
import { themed } from "@/theme/themed";

export const Divider = (): ReactElement => <View style={useStyles().line} />;

const useStyles = themed((colors) => ({
  line: { height: 1, alignSelf: "stretch", backgroundColor: colors.softRule },
}));

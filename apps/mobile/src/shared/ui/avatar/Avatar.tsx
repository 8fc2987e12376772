import type { Person } from "@dfc/client/types";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { absoluteUrl } from "@/lib/api/server-address";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

const SIZES = { sm: 28, md: 40, lg: 56, xl: 96 } as const;
export type AvatarSize = keyof typeof SIZES;
const LETTER_SHARE = 0.42;

type AvatarProps = { person: Pick<Person, "handle" | "avatarUrl"> | null; size?: AvatarSize };

export const Avatar = ({ person, size = "md" }: AvatarProps): ReactElement => {
  const styles = useStyles();
  const side = SIZES[size];
  return (
    <View aria-hidden style={[styles.circle, { width: side, height: side }]}>
      <Text
        variant="heading"
        tone="soft"
        allowFontScaling={false}
        style={{ fontSize: side * LETTER_SHARE, lineHeight: side / 2 }}
      >
        {person?.handle[0]}
      </Text>
      {person?.avatarUrl && (
        <Image
          source={absoluteUrl(person.avatarUrl)}
          recyclingKey={person.avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.round,
  },
}));

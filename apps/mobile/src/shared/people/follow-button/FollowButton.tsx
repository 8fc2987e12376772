import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { haptic } from "@/shared/hooks/haptics";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import type { ButtonProps } from "@/shared/ui/button/Button";
import { Button } from "@/shared/ui/button/Button";
import { useFollow } from "./useFollow";

type FollowButtonProps = Pick<ButtonProps, "isCompact" | "style"> & {
  personId: string;
  isFollowing: boolean;
  /** The look before following. Use `inset` where the screen has another main action. */
  variant?: "primary" | "inset";
};

/** Shows nothing for oneself. */
export const FollowButton = ({
  personId,
  isFollowing,
  variant = "primary",
  ...button
}: FollowButtonProps): ReactElement | null => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const setFollowing = useFollow(personId);
  if (useMe().id === personId) return null;
  return (
    <Button
      {...button}
      label={t(isFollowing ? "designers.following" : "designers.follow")}
      variant={isFollowing ? "outlined" : variant}
      icon={isFollowing ? Check : Plus}
      onPress={whenOnline(() => {
        haptic("tap");
        setFollowing(!isFollowing);
      })}
    />
  );
};

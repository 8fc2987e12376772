import type { ReactElement } from "react";
import { POST_BUTTON_SPACE } from "@/pages/home/components/post-button/PostButton";
import { RequestsView } from "@/shared/requests/requests-view/RequestsView";

export const HomeRequests = (): ReactElement => <RequestsView endSpace={POST_BUTTON_SPACE} />;
